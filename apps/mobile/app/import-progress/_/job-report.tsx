import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { ApiOutputs } from "@lotwright/core/contract";
import { buildFilename } from "@lotwright/core/text";
import { ProblemList } from "@/components/imports/problem-list";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { StatisticGrid } from "@/components/ui/statistic-grid";
import { useDownload } from "@/lib/api/use-download";

/** The outcome of an import that has ended. */
export function JobReport({
  job,
}: {
  job: ApiOutputs["importJob"]["get"];
}): ReactNode {
  const navigation = useNavigation();
  const { id, auctionId, type, counts, problems } = job;
  const errorsDownload = useDownload(
    `/imports/${id}/errors.csv`,
    buildFilename(job.title, "import-errors.csv"),
  );

  function openScreen(
    screenName: keyof ReactNavigation.RootParamList,
    params: object = { auctionId },
  ): void {
    navigation.dispatch(StackActions.popTo(screenName, params));
  }

  return (
    <>
      {job.error ? (
        <Notice tone="danger" icon="circle-alert" message={job.error} />
      ) : (
        <StatisticGrid
          statistics={[
            { label: "Lots", count: counts.lots },
            ...(type === "auction"
              ? [{ label: "Photos", count: counts.photos }]
              : []),
            { label: "Problems", count: counts.errors },
          ]}
        />
      )}
      <View className="gap-2 tablet:flex-row">
        {job.error ? (
          <Button
            variant="primary"
            size="large"
            label="Start again"
            onPress={() =>
              openScreen("Import", { auctionId: auctionId ?? undefined, type })
            }
          />
        ) : (
          <Button
            variant="primary"
            size="large"
            label="Open auction"
            onPress={() => openScreen("Auction")}
          />
        )}
        {!job.error && type !== "auction" && (
          <Button
            size="large"
            icon="list-checks"
            label="Pick lots"
            onPress={() => openScreen("PickSheets")}
          />
        )}
        {problems.length > 0 && (
          <Button
            size="large"
            icon="download"
            label="Download errors"
            isLoading={errorsDownload.isPending}
            onPress={errorsDownload.startDownload}
          />
        )}
      </View>
      <ProblemList problems={problems} totalCount={problems.length} />
    </>
  );
}
