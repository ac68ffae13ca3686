import {
  type StaticScreenProps,
  useNavigation,
} from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { AuctionGate } from "@/components/auctions/auction-gate";
import { BlackScreen } from "@/components/layout/screen";
import { LotTag } from "@/components/lots/lot-tag";
import { IconButton } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useRow } from "@/lib/sync/hooks";
import { useToastPlacement } from "@/lib/toast";

import { CodeField, ReadPhotoButton } from "./_/code-entry";
import { ScanCamera } from "./_/scan-camera";
import { ScanResult } from "./_/scan-result";
import { useScan } from "./_/use-scan";

/** With `lotId`, "Apply to lot" means that lot. */
type ScannerParams = { auctionId: string; lotId?: string };

function ScannerView({ auctionId, lotId }: ScannerParams): ReactNode {
  const navigation = useNavigation();
  const lot = useRow("lot", lotId);
  const {
    scan,
    repeatedBarcode,
    startScan,
    handleCameraCode,
    dismissScan,
    completeScan,
  } = useScan(lotId);
  useToastPlacement("belowHeader");

  return (
    <BlackScreen>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-row items-center justify-between p-4">
          <IconButton
            icon="x"
            label="Close scanner"
            onPress={() => navigation.goBack()}
          />
          {lot ? (
            <LotTag size="large" lotNumber={lot.lotNumber} />
          ) : (
            <Text role="heading" variant="heading">
              Scan
            </Text>
          )}
          <ReadPhotoButton onBarcode={startScan} />
        </View>
        <View className="flex-1 desktop:flex-row">
          <ScanCamera isAwaitingCode={!scan} onCode={handleCameraCode} />
          <View className="w-full max-w-lg shrink gap-3 self-center p-4 desktop:w-[420px]">
            {repeatedBarcode && (
              <Notice
                tone="info"
                icon="check"
                message="You already scanned this one"
                action={{
                  label: "Scan again",
                  onPress: () => startScan(repeatedBarcode),
                }}
              />
            )}
            {scan && (
              <ScanResult
                key={scan.barcode.code}
                auctionId={auctionId}
                lot={lot}
                scan={scan}
                onRetry={() => startScan(scan.barcode)}
                onComplete={() => completeScan(scan.barcode)}
                onDismiss={dismissScan}
              />
            )}
            <CodeField isAwaitingCode={!scan} onBarcode={startScan} />
          </View>
        </View>
      </KeyboardAvoidingView>
    </BlackScreen>
  );
}

export function ScannerScreen({
  route,
}: StaticScreenProps<ScannerParams>): ReactNode {
  return (
    <AuctionGate auctionId={route.params.auctionId} permission="lot.edit">
      {() => <ScannerView {...route.params} />}
    </AuctionGate>
  );
}
