import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { StaticParamList } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { useSessionStore } from "@/lib/session/workspace";

import { FloatingTabs } from "./_/floating-tabs";
import { Shell } from "./_/shell";
import { TabScene } from "./_/tab-scene";
import { AuctionScreen } from "./auction";
import { AuctionsScreen } from "./auctions";
import { BulkUploadScreen } from "./bulk-upload";
import { CameraScreen } from "./camera";
import { ConsignerScreen } from "./consigner";
import { ConsignersScreen } from "./consigners";
import { DeletedAuctionsScreen, DeletedLotsScreen } from "./deleted";
import { ExportScreen } from "./export";
import { ForgotPasswordScreen } from "./forgot-password";
import { ImportScreen } from "./import";
import { ImportProgressScreen } from "./import-progress";
import { InviteScreen } from "./invite";
import { AddFromLibraryScreen, LibraryScreen } from "./library";
import { LotScreen } from "./lot";
import { MergeScreen } from "./merge";
import { PhotoEditorScreen } from "./photo-editor";
import { PhotosScreen } from "./photos";
import { PickSheetsScreen } from "./pick-sheets";
import { ResetPasswordScreen } from "./reset-password";
import { ReviewScreen } from "./review";
import { SavedLotScreen } from "./saved-lot";
import { SavedPhotoEditorScreen } from "./saved-photo-editor";
import { ScannerScreen } from "./scanner";
import { SettingsScreen } from "./settings";
import { SignInScreen } from "./sign-in";
import { SignUpScreen } from "./sign-up";
import { SplitScreen } from "./split";
import { TeamScreen } from "./team";
import { VoiceScreen } from "./voice";

function useIsSignedIn(): boolean {
  return useSessionStore(state => state.status === "signedIn");
}

function useIsSignedOut(): boolean {
  return !useIsSignedIn();
}

// The API owns the plural paths (/auctions, /lots), so screens use other ones.
const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <TabScene>{children}</TabScene>,
  tabBar: ({ state }) => (
    <FloatingTabs activeTabName={state.routeNames[state.index]} />
  ),
  screens: {
    Auctions: { screen: AuctionsScreen, linking: "" },
    Library: { screen: LibraryScreen, linking: "library" },
    Team: { screen: TeamScreen, linking: "team" },
    Settings: { screen: SettingsScreen, linking: "settings" },
  },
});

export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  layout: ({ state, children }) => <Shell state={state}>{children}</Shell>,
  groups: {
    SignedIn: {
      if: useIsSignedIn,
      screens: {
        Tabs,
        Auction: { screen: AuctionScreen, linking: "auction/:auctionId" },
        BulkUpload: {
          screen: BulkUploadScreen,
          linking: "auction/:auctionId/upload",
        },
        Camera: {
          screen: CameraScreen,
          linking: "auction/:auctionId/camera",
          // In landscape, the controls would leave a phone no room for the preview.
          options: { orientation: "portrait_up" },
        },
        Export: { screen: ExportScreen, linking: "auction/:auctionId/export" },
        Import: { screen: ImportScreen, linking: "import" },
        ImportProgress: {
          screen: ImportProgressScreen,
          linking: "import/:importId",
        },
        PickSheets: {
          screen: PickSheetsScreen,
          linking: "auction/:auctionId/pick",
        },
        Lot: { screen: LotScreen, linking: "auction/:auctionId/lot/:lotId" },
        Split: {
          screen: SplitScreen,
          linking: "auction/:auctionId/split/:lotId",
        },
        Scanner: { screen: ScannerScreen, linking: "auction/:auctionId/scan" },
        Consigners: {
          screen: ConsignersScreen,
          linking: "auction/:auctionId/consigners",
        },
        Consigner: {
          screen: ConsignerScreen,
          linking: "auction/:auctionId/consigner/:consignerId",
        },
        DeletedLots: {
          screen: DeletedLotsScreen,
          linking: "auction/:auctionId/deleted",
        },
        DeletedAuctions: { screen: DeletedAuctionsScreen, linking: "deleted" },
        Merge: { screen: MergeScreen, linking: "merge/:auctionIds" },
        Review: {
          screen: ReviewScreen,
          linking: "auction/:auctionId/review/:lotId",
          options: { gestureEnabled: false },
        },
        Photos: { screen: PhotosScreen, linking: "auction/:auctionId/photos" },
        PhotoEditor: {
          screen: PhotoEditorScreen,
          linking: "auction/:auctionId/photo/:photoId",
          // The back swipe on iOS would compete with dragging the frame.
          options: { gestureEnabled: false },
        },
        AddFromLibrary: {
          screen: AddFromLibraryScreen,
          linking: "auction/:auctionId/library",
        },
        SavedLot: { screen: SavedLotScreen, linking: "saved-lot/:savedLotId" },
        SavedPhotoEditor: {
          screen: SavedPhotoEditorScreen,
          linking: "saved-lot/:savedLotId/photo/:photoId",
          options: { gestureEnabled: false },
        },
        Voice: { screen: VoiceScreen, linking: "auction/:auctionId/voice" },
      },
    },
    SignedOut: {
      if: useIsSignedOut,
      screens: {
        SignIn: { screen: SignInScreen, linking: "sign-in" },
        SignUp: { screen: SignUpScreen, linking: "sign-up" },
        ForgotPassword: {
          screen: ForgotPasswordScreen,
          linking: "forgot-password",
        },
      },
    },
    MailedLinks: {
      screens: {
        Invite: { screen: InviteScreen, linking: "invite" },
        ResetPassword: {
          screen: ResetPasswordScreen,
          linking: "reset-password",
        },
      },
    },
  },
});

type RootStackParamList = StaticParamList<typeof RootStack>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
