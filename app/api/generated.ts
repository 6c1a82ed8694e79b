// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { baseApi as api } from './baseApi';
export const addTagTypes = ['store', 'staff'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      requestSmsCode: build.mutation<RequestSmsCodeApiResponse, RequestSmsCodeApiArg>({
        query: (queryArg) => ({ url: `/auth/sms/request`, method: 'POST', body: queryArg.smsRequestInput }),
        invalidatesTags: [],
      }),
      verifySmsCode: build.mutation<VerifySmsCodeApiResponse, VerifySmsCodeApiArg>({
        query: (queryArg) => ({ url: `/auth/sms/verify`, method: 'POST', body: queryArg.smsVerifyInput }),
        invalidatesTags: [],
      }),
      getSession: build.query<GetSessionApiResponse, GetSessionApiArg>({
        query: () => ({ url: `/auth/session` }),
        providesTags: ['store', 'staff'],
      }),
      renewToken: build.mutation<RenewTokenApiResponse, RenewTokenApiArg>({
        query: () => ({ url: `/auth/renew`, method: 'POST' }),
        invalidatesTags: [],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/sign-out`, method: 'POST' }),
        invalidatesTags: [],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: [],
      }),
      listStaff: build.query<ListStaffApiResponse, ListStaffApiArg>({
        query: (queryArg) => ({
          url: `/staff`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['staff'],
      }),
      createStaff: build.mutation<CreateStaffApiResponse, CreateStaffApiArg>({
        query: (queryArg) => ({ url: `/staff`, method: 'POST', body: queryArg.staffInput }),
        invalidatesTags: ['staff'],
      }),
      listStaffNames: build.query<ListStaffNamesApiResponse, ListStaffNamesApiArg>({
        query: (queryArg) => ({
          url: `/staff/names`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['staff'],
      }),
      updateStaff: build.mutation<UpdateStaffApiResponse, UpdateStaffApiArg>({
        query: (queryArg) => ({ url: `/staff/${queryArg.staffId}`, method: 'PATCH', body: queryArg.staffPatch }),
        invalidatesTags: ['staff'],
      }),
      leaveStore: build.mutation<LeaveStoreApiResponse, LeaveStoreApiArg>({
        query: () => ({ url: `/staff/leave`, method: 'POST' }),
        invalidatesTags: ['staff'],
      }),
      createStore: build.mutation<CreateStoreApiResponse, CreateStoreApiArg>({
        query: (queryArg) => ({ url: `/stores`, method: 'POST', body: queryArg.storeInput }),
        invalidatesTags: ['store'],
      }),
      getStore: build.query<GetStoreApiResponse, GetStoreApiArg>({
        query: () => ({ url: `/stores/current` }),
        providesTags: ['store'],
      }),
      updateStore: build.mutation<UpdateStoreApiResponse, UpdateStoreApiArg>({
        query: (queryArg) => ({ url: `/stores/current`, method: 'PATCH', body: queryArg.storePatch }),
        invalidatesTags: ['store'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type RequestSmsCodeApiResponse = /** status 200 Successful Response */ SmsRequestOutput;
export type RequestSmsCodeApiArg = {
  smsRequestInput: SmsRequestInput;
};
export type VerifySmsCodeApiResponse = /** status 200 Successful Response */ SignInOutput;
export type VerifySmsCodeApiArg = {
  smsVerifyInput: SmsVerifyInput;
};
export type GetSessionApiResponse = /** status 200 Successful Response */ SessionOutput;
export type GetSessionApiArg = void;
export type RenewTokenApiResponse = /** status 200 Successful Response */ TokenOutput;
export type RenewTokenApiArg = void;
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetHealthApiResponse = /** status 200 Successful Response */ HealthOutput;
export type GetHealthApiArg = void;
export type ListStaffApiResponse = /** status 200 Successful Response */ StaffPage;
export type ListStaffApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateStaffApiResponse = /** status 201 Successful Response */ StaffOutput;
export type CreateStaffApiArg = {
  staffInput: StaffInput;
};
export type ListStaffNamesApiResponse = /** status 200 Successful Response */ StaffNamePage;
export type ListStaffNamesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type UpdateStaffApiResponse = /** status 200 Successful Response */ StaffOutput;
export type UpdateStaffApiArg = {
  staffId: string;
  staffPatch: StaffPatch;
};
export type LeaveStoreApiResponse = unknown;
export type LeaveStoreApiArg = void;
export type CreateStoreApiResponse = /** status 201 Successful Response */ StoreSetupOutput;
export type CreateStoreApiArg = {
  storeInput: StoreInput;
};
export type GetStoreApiResponse = /** status 200 Successful Response */ StoreOutput;
export type GetStoreApiArg = void;
export type UpdateStoreApiResponse = /** status 200 Successful Response */ StoreOutput;
export type UpdateStoreApiArg = {
  storePatch: StorePatch;
};
export type SmsRequestOutput = {
  resendAfterSeconds: number;
};
export type ErrorOutput = {
  code: string;
  message: string;
  details: {
    [key: string]: unknown;
  };
};
export type SmsRequestInput = {
  phone: string;
};
export type Role = 'owner' | 'clerk';
export type Permission = 'refund' | 'editPrice' | 'viewReports' | 'adjustPoints';
export type StaffOutput = {
  id: string;
  name: string;
  storeId: string;
  phone: string;
  role: Role;
  permissions: Permission[];
  active: boolean;
  createdAt: string;
};
export type Industry = 'retail' | 'convenience' | 'restaurant' | 'salon' | 'produce' | 'auto';
export type Edition = 'standard' | 'industry';
export type ScaleLabelLayout =
  | 'FFWWWWWNNNNNC'
  | 'FFWWWWWEEEEEC'
  | 'FFWWWWWEEEEENNNNNC'
  | 'FFWWWWWNNNNNEEEEEC'
  | 'FWWWWWWNNNNNC'
  | 'FWWWWWWEEEEEC'
  | 'FWWWWWWEEEEENNNNNC'
  | 'FWWWWWWNNNNNEEEEEC';
export type StoreOutput = {
  id: string;
  name: string;
  industry: Industry;
  edition: Edition;
  pointsPerYuan: string;
  receiptHeader: string;
  receiptFooter: string;
  prepaymentTerms: string;
  autoPrint: boolean;
  scaleLabelLayout: ScaleLabelLayout | null;
  scaleLabelPrefix: string;
  externalPaymentsEnabled: boolean;
  reportEmail: string | null;
  createdAt: string;
};
export type SignInOutput = {
  token: string;
  staff: StaffOutput | null;
  store: StoreOutput | null;
  isNew: boolean;
};
export type SmsVerifyInput = {
  phone: string;
  code: string;
};
export type SessionOutput = {
  staff: StaffOutput;
  store: StoreOutput;
};
export type TokenOutput = {
  token: string;
};
export type HealthOutput = {
  status: 'ok';
};
export type StaffPage = {
  items: StaffOutput[];
  nextCursor: string | null;
};
export type StaffInput = {
  phone: string;
  name: string;
  permissions?: Permission[];
};
export type StaffNameOutput = {
  id: string;
  name: string;
};
export type StaffNamePage = {
  items: StaffNameOutput[];
  nextCursor: string | null;
};
export type StaffPatch = {
  name?: string | null;
  active?: boolean | null;
  permissions?: Permission[] | null;
};
export type StoreSetupOutput = {
  token: string;
  staff: StaffOutput;
  store: StoreOutput;
};
export type StoreInput = {
  name: string;
  industry: Industry;
  edition?: Edition;
  ownerName?: string;
};
export type StorePatch = {
  name?: string | null;
  industry?: Industry | null;
  edition?: Edition | null;
  pointsPerYuan?: string | null;
  receiptHeader?: string | null;
  receiptFooter?: string | null;
  prepaymentTerms?: string | null;
  autoPrint?: boolean | null;
  scaleLabelLayout?: ScaleLabelLayout | null;
  scaleLabelPrefix?: string | null;
  externalPaymentsEnabled?: boolean | null;
  reportEmail?: string | null;
};
export const {
  useRequestSmsCodeMutation,
  useVerifySmsCodeMutation,
  useGetSessionQuery,
  useLazyGetSessionQuery,
  useRenewTokenMutation,
  useSignOutMutation,
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useListStaffQuery,
  useLazyListStaffQuery,
  useCreateStaffMutation,
  useListStaffNamesQuery,
  useLazyListStaffNamesQuery,
  useUpdateStaffMutation,
  useLeaveStoreMutation,
  useCreateStoreMutation,
  useGetStoreQuery,
  useLazyGetStoreQuery,
  useUpdateStoreMutation,
} = injectedRtkApi;
