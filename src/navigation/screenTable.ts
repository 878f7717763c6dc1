import type { ComponentType } from 'react';
import { RecordingBar } from '../components/recording/RecordingBar';
import { ConnectivityBanner } from '../components/sync/ConnectivityBanner';
import { DispatchScreen } from '../screens/dispatch/DispatchScreen';
import { JobEditorScreen } from '../screens/dispatch/JobEditorScreen';
import { ProductEditorScreen } from '../screens/dispatch/ProductEditorScreen';
import { ProductsScreen } from '../screens/dispatch/ProductsScreen';
import { FieldImportScreen } from '../screens/fieldImport/FieldImportScreen';
import { FieldDetailScreen } from '../screens/fields/FieldDetailScreen';
import { FieldEditorScreen } from '../screens/fields/FieldEditorScreen';
import { FieldsScreen } from '../screens/fields/FieldsScreen';
import { JobDetailScreen } from '../screens/job/JobDetailScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { DayTotalsScreen } from '../screens/loads/DayTotalsScreen';
import { MixAndLoadsScreen } from '../screens/loads/MixAndLoadsScreen';
import { OfflineAreaEditorScreen } from '../screens/offlineMaps/OfflineAreaEditorScreen';
import { OfflineAreasScreen } from '../screens/offlineMaps/OfflineAreasScreen';
import { RecordFormScreen } from '../screens/recording/RecordFormScreen';
import { RecordingScreen } from '../screens/recording/RecordingScreen';
import { RecordAmendmentScreen } from '../screens/records/RecordAmendmentScreen';
import { RecordDetailScreen } from '../screens/records/RecordDetailScreen';
import { RecordExportScreen } from '../screens/records/RecordExportScreen';
import { RecordsScreen } from '../screens/records/RecordsScreen';
import { DeviceStatusScreen } from '../screens/settings/DeviceStatusScreen';
import { MemberProfileScreen } from '../screens/settings/MemberProfileScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SyncStatusScreen } from '../screens/settings/SyncStatusScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import type { MemberStackParams, TabParams } from './routeParams';
import type { MemberScreenProps, TabScreenProps } from './useAppNavigation';

/** TAB_ICONS sets the order of the tabs. */
export const TAB_SCREENS: {
  [Name in keyof TabParams]?: ComponentType<TabScreenProps<Name>>;
} = {
  Fields: FieldsScreen,
  Dispatch: DispatchScreen,
  Map: MapScreen,
  Records: RecordsScreen,
  Settings: SettingsScreen,
  Today: TodayScreen,
};

export const STACK_SCREENS: {
  [Name in keyof MemberStackParams]?: ComponentType<MemberScreenProps<Name>>;
} = {
  DayTotals: DayTotalsScreen,
  DeviceStatus: DeviceStatusScreen,
  FieldDetail: FieldDetailScreen,
  FieldEditor: FieldEditorScreen,
  FieldImport: FieldImportScreen,
  JobDetail: JobDetailScreen,
  JobEditor: JobEditorScreen,
  MixAndLoads: MixAndLoadsScreen,
  OfflineAreaEditor: OfflineAreaEditorScreen,
  OfflineAreas: OfflineAreasScreen,
  ProductEditor: ProductEditorScreen,
  Products: ProductsScreen,
  Profile: MemberProfileScreen,
  RecordAmendment: RecordAmendmentScreen,
  RecordDetail: RecordDetailScreen,
  RecordExport: RecordExportScreen,
  RecordForm: RecordFormScreen,
  Recording: RecordingScreen,
  SyncStatus: SyncStatusScreen,
};

/** Drawn in this order above every signed-in screen. A bar renders null while it has nothing to show. */
export const APP_BARS: Record<string, ComponentType> = {
  RecordingBar,
  ConnectivityBanner,
};
