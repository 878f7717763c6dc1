import type { NavigatorScreenParams } from '@react-navigation/native';

export type AuthStackParams = {
  SignIn: undefined;
  Invitation: { token?: string } | undefined;
  ForgotPassword: { email?: string } | undefined;
  ResetPassword: { token?: string } | undefined;
};

export type TabParams = {
  Today: undefined;
  Map: { jobId?: string; fieldId?: string } | undefined;
  Dispatch: undefined;
  Fields: undefined;
  Records: undefined;
  Settings: undefined;
};

export type MemberStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  JobDetail: { jobId: string };
  MixAndLoads: { jobId: string };
  DayTotals: { date: string };
  /** With parameters, starts recording that field; without, shows the running recording. */
  Recording: { jobId: string; fieldId: string } | undefined;
  /** Opens a draft by its id, or the field's draft, which is created when there is none. */
  RecordForm: { draftId: string } | { jobId: string; fieldId: string };
  RecordDetail: { recordId: string };
  RecordAmendment: { recordId: string };
  RecordExport: undefined;
  /** `createdFieldId` and `createdProductId` are results from an editor opened with `returnTo`. */
  JobEditor:
    | {
        jobId?: string;
        repeatJobId?: string;
        date?: string;
        assigneeId?: string;
        createdFieldId?: string;
        createdProductId?: string;
      }
    | undefined;
  FieldDetail: { fieldId: string };
  FieldEditor:
    | {
        fieldId?: string;
        customer?: string;
        tool?: 'hazard';
        returnTo?: 'JobEditor';
      }
    | undefined;
  FieldImport: undefined;
  Products: undefined;
  ProductEditor:
    { productId?: string; name?: string; returnTo?: 'JobEditor' } | undefined;
  Profile: undefined;
  OfflineAreas: undefined;
  OfflineAreaEditor: undefined;
  SyncStatus: undefined;
  DeviceStatus: undefined;
};
