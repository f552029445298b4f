import { t } from "../../locales";
import { BelowFold, PageHeader, Screen } from "../ui";
import { AboutRows } from "./AboutRows";
import { AccountRows } from "./AccountRows";
import { AppearanceSheet } from "./AppearanceSheet";
import { AppRows } from "./AppRows";
import { CommunityRows } from "./CommunityRows";
import { DeletionSheet } from "./DeletionSheet";
import { QuitRows } from "./QuitRows";
import { SignOutSheet } from "./SignOutSheet";
import { SubscriptionSheet } from "./SubscriptionSheet";

const DIALOGS = {
  appearance: AppearanceSheet,
  deletion: DeletionSheet,
  signOut: SignOutSheet,
  subscription: SubscriptionSheet,
};

/** `settings` comes from useSettings. Without the tabs beneath it, the page has a Back button. */
export function SettingsPage({ settings, tabbed }) {
  const { account, closeDialog, dialog, entitlement, profile } = settings;
  const Dialog = DIALOGS[dialog];
  // Signing out empties the account a moment before this page closes.
  if (!profile || !entitlement) return null;
  return (
    <Screen tabbed={tabbed}>
      <PageHeader back={!tabbed} title={t("common.settings")} />
      {profile.quitAt ? <QuitRows profile={profile} /> : null}
      <AppRows {...settings} />
      <BelowFold>
        <CommunityRows displayName={profile.displayName} staff={account?.staff} />
        <AccountRows {...settings} />
        <AboutRows />
      </BelowFold>
      {Dialog ? <Dialog onClose={closeDialog} {...settings} /> : null}
    </Screen>
  );
}
