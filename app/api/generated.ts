// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { baseApi as api } from './baseApi';
export const addTagTypes = [
  'members',
  'store',
  'staff',
  'catalog',
  'exports',
  'imports',
  'marketing',
  'orders',
  'payments',
  'reports',
  'shifts',
  'uploads',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getDeletionPreview: build.query<GetDeletionPreviewApiResponse, GetDeletionPreviewApiArg>({
        query: () => ({ url: `/account/deletion` }),
        providesTags: ['members'],
      }),
      deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
        query: (queryArg) => ({ url: `/account/deletion`, method: 'POST', body: queryArg.deletionInput }),
        invalidatesTags: [],
      }),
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
      getCatalogChanges: build.query<GetCatalogChangesApiResponse, GetCatalogChangesApiArg>({
        query: (queryArg) => ({
          url: `/catalog`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            sinceVersion: queryArg.sinceVersion,
          },
        }),
        providesTags: ['catalog'],
      }),
      listCategories: build.query<ListCategoriesApiResponse, ListCategoriesApiArg>({
        query: () => ({ url: `/categories` }),
        providesTags: ['catalog'],
      }),
      createCategory: build.mutation<CreateCategoryApiResponse, CreateCategoryApiArg>({
        query: (queryArg) => ({ url: `/categories`, method: 'POST', body: queryArg.categoryInput }),
        invalidatesTags: ['catalog'],
      }),
      reorderCategories: build.mutation<ReorderCategoriesApiResponse, ReorderCategoriesApiArg>({
        query: (queryArg) => ({ url: `/category-order`, method: 'PUT', body: queryArg.categoryOrderInput }),
        invalidatesTags: ['catalog'],
      }),
      renameCategory: build.mutation<RenameCategoryApiResponse, RenameCategoryApiArg>({
        query: (queryArg) => ({
          url: `/categories/${queryArg.categoryId}`,
          method: 'PATCH',
          body: queryArg.categoryInput,
        }),
        invalidatesTags: ['catalog'],
      }),
      deleteCategory: build.mutation<DeleteCategoryApiResponse, DeleteCategoryApiArg>({
        query: (queryArg) => ({ url: `/categories/${queryArg.categoryId}`, method: 'DELETE' }),
        invalidatesTags: ['catalog'],
      }),
      listProducts: build.query<ListProductsApiResponse, ListProductsApiArg>({
        query: (queryArg) => ({
          url: `/products`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            search: queryArg.search,
            categoryId: queryArg.categoryId,
            lowStock: queryArg.lowStock,
            archived: queryArg.archived,
          },
        }),
        providesTags: ['catalog'],
      }),
      createProduct: build.mutation<CreateProductApiResponse, CreateProductApiArg>({
        query: (queryArg) => ({ url: `/products`, method: 'POST', body: queryArg.productInput }),
        invalidatesTags: ['catalog'],
      }),
      getProduct: build.query<GetProductApiResponse, GetProductApiArg>({
        query: (queryArg) => ({ url: `/products/${queryArg.productId}` }),
        providesTags: ['catalog'],
      }),
      updateProduct: build.mutation<UpdateProductApiResponse, UpdateProductApiArg>({
        query: (queryArg) => ({ url: `/products/${queryArg.productId}`, method: 'PATCH', body: queryArg.productPatch }),
        invalidatesTags: ['catalog'],
      }),
      listStockEntries: build.query<ListStockEntriesApiResponse, ListStockEntriesApiArg>({
        query: (queryArg) => ({
          url: `/products/${queryArg.productId}/stock-entries`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['catalog'],
      }),
      adjustStock: build.mutation<AdjustStockApiResponse, AdjustStockApiArg>({
        query: (queryArg) => ({ url: `/stock-adjustments`, method: 'POST', body: queryArg.stockAdjustmentInput }),
        invalidatesTags: ['catalog'],
      }),
      exportProducts: build.query<ExportProductsApiResponse, ExportProductsApiArg>({
        query: (queryArg) => ({
          url: `/exports/products`,
          params: {
            language: queryArg.language,
          },
        }),
        providesTags: ['exports'],
      }),
      exportMembers: build.query<ExportMembersApiResponse, ExportMembersApiArg>({
        query: (queryArg) => ({
          url: `/exports/members`,
          params: {
            language: queryArg.language,
          },
        }),
        providesTags: ['exports'],
      }),
      exportLedger: build.query<ExportLedgerApiResponse, ExportLedgerApiArg>({
        query: (queryArg) => ({
          url: `/exports/ledger`,
          params: {
            language: queryArg.language,
            from: queryArg['from'],
            to: queryArg.to,
          },
        }),
        providesTags: ['exports'],
      }),
      exportOrders: build.query<ExportOrdersApiResponse, ExportOrdersApiArg>({
        query: (queryArg) => ({
          url: `/exports/orders`,
          params: {
            language: queryArg.language,
            from: queryArg['from'],
            to: queryArg.to,
          },
        }),
        providesTags: ['exports'],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: [],
      }),
      importProducts: build.mutation<ImportProductsApiResponse, ImportProductsApiArg>({
        query: (queryArg) => ({
          url: `/imports/products`,
          method: 'POST',
          body: queryArg.bodyImportProducts,
          params: {
            dryRun: queryArg.dryRun,
            mapping: queryArg.mapping,
            clientRef: queryArg.clientRef,
          },
        }),
        invalidatesTags: ['imports'],
      }),
      importMembers: build.mutation<ImportMembersApiResponse, ImportMembersApiArg>({
        query: (queryArg) => ({
          url: `/imports/members`,
          method: 'POST',
          body: queryArg.bodyImportMembers,
          params: {
            dryRun: queryArg.dryRun,
            mapping: queryArg.mapping,
            clientRef: queryArg.clientRef,
          },
        }),
        invalidatesTags: ['imports'],
      }),
      listCardPlans: build.query<ListCardPlansApiResponse, ListCardPlansApiArg>({
        query: (queryArg) => ({
          url: `/card-plans`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['marketing'],
      }),
      createCardPlan: build.mutation<CreateCardPlanApiResponse, CreateCardPlanApiArg>({
        query: (queryArg) => ({ url: `/card-plans`, method: 'POST', body: queryArg.cardPlanInput }),
        invalidatesTags: ['marketing'],
      }),
      updateCardPlan: build.mutation<UpdateCardPlanApiResponse, UpdateCardPlanApiArg>({
        query: (queryArg) => ({ url: `/card-plans/${queryArg.planId}`, method: 'PATCH', body: queryArg.cardPlanPatch }),
        invalidatesTags: ['marketing'],
      }),
      listCoupons: build.query<ListCouponsApiResponse, ListCouponsApiArg>({
        query: (queryArg) => ({
          url: `/coupons`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            current: queryArg.current,
          },
        }),
        providesTags: ['marketing'],
      }),
      createCoupon: build.mutation<CreateCouponApiResponse, CreateCouponApiArg>({
        query: (queryArg) => ({ url: `/coupons`, method: 'POST', body: queryArg.couponInput }),
        invalidatesTags: ['marketing'],
      }),
      getCoupon: build.query<GetCouponApiResponse, GetCouponApiArg>({
        query: (queryArg) => ({ url: `/coupons/${queryArg.couponId}` }),
        providesTags: ['marketing'],
      }),
      updateCoupon: build.mutation<UpdateCouponApiResponse, UpdateCouponApiArg>({
        query: (queryArg) => ({ url: `/coupons/${queryArg.couponId}`, method: 'PATCH', body: queryArg.couponPatch }),
        invalidatesTags: ['marketing'],
      }),
      listCampaigns: build.query<ListCampaignsApiResponse, ListCampaignsApiArg>({
        query: (queryArg) => ({
          url: `/campaigns`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            current: queryArg.current,
          },
        }),
        providesTags: ['marketing'],
      }),
      createCampaign: build.mutation<CreateCampaignApiResponse, CreateCampaignApiArg>({
        query: (queryArg) => ({ url: `/campaigns`, method: 'POST', body: queryArg.campaignInput }),
        invalidatesTags: ['marketing'],
      }),
      updateCampaign: build.mutation<UpdateCampaignApiResponse, UpdateCampaignApiArg>({
        query: (queryArg) => ({
          url: `/campaigns/${queryArg.campaignId}`,
          method: 'PATCH',
          body: queryArg.campaignPatch,
        }),
        invalidatesTags: ['marketing'],
      }),
      updateMember: build.mutation<UpdateMemberApiResponse, UpdateMemberApiArg>({
        query: (queryArg) => ({ url: `/members/${queryArg.memberId}`, method: 'PATCH', body: queryArg.memberPatch }),
        invalidatesTags: ['members'],
      }),
      eraseMember: build.mutation<EraseMemberApiResponse, EraseMemberApiArg>({
        query: (queryArg) => ({ url: `/members/${queryArg.memberId}`, method: 'DELETE' }),
        invalidatesTags: ['members'],
      }),
      getMember: build.query<GetMemberApiResponse, GetMemberApiArg>({
        query: (queryArg) => ({ url: `/members/${queryArg.memberId}` }),
        providesTags: ['members'],
      }),
      issueCoupon: build.mutation<IssueCouponApiResponse, IssueCouponApiArg>({
        query: (queryArg) => ({
          url: `/coupons/${queryArg.couponId}/issues`,
          method: 'POST',
          body: queryArg.couponIssueInput,
        }),
        invalidatesTags: ['members'],
      }),
      listIssuedCoupons: build.query<ListIssuedCouponsApiResponse, ListIssuedCouponsApiArg>({
        query: (queryArg) => ({
          url: `/coupons/${queryArg.couponId}/issues`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            redeemed: queryArg.redeemed,
          },
        }),
        providesTags: ['members'],
      }),
      countCouponRecipients: build.query<CountCouponRecipientsApiResponse, CountCouponRecipientsApiArg>({
        query: (queryArg) => ({
          url: `/coupons/${queryArg.couponId}/recipient-count`,
          params: {
            filter: queryArg.filter,
          },
        }),
        providesTags: ['members'],
      }),
      exchangePoints: build.mutation<ExchangePointsApiResponse, ExchangePointsApiArg>({
        query: (queryArg) => ({
          url: `/members/${queryArg.memberId}/coupon-exchanges`,
          method: 'POST',
          body: queryArg.couponExchangeInput,
        }),
        invalidatesTags: ['members'],
      }),
      listMembers: build.query<ListMembersApiResponse, ListMembersApiArg>({
        query: (queryArg) => ({
          url: `/members`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            search: queryArg.search,
            filter: queryArg.filter,
            joinedFrom: queryArg.joinedFrom,
            joinedTo: queryArg.joinedTo,
          },
        }),
        providesTags: ['members'],
      }),
      createMember: build.mutation<CreateMemberApiResponse, CreateMemberApiArg>({
        query: (queryArg) => ({ url: `/members`, method: 'POST', body: queryArg.memberInput }),
        invalidatesTags: ['members'],
      }),
      getMemberCounts: build.query<GetMemberCountsApiResponse, GetMemberCountsApiArg>({
        query: () => ({ url: `/members/counts` }),
        providesTags: ['members'],
      }),
      listLedgerEntries: build.query<ListLedgerEntriesApiResponse, ListLedgerEntriesApiArg>({
        query: (queryArg) => ({
          url: `/members/${queryArg.memberId}/ledger`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['members'],
      }),
      adjustPoints: build.mutation<AdjustPointsApiResponse, AdjustPointsApiArg>({
        query: (queryArg) => ({
          url: `/members/${queryArg.memberId}/points-adjustments`,
          method: 'POST',
          body: queryArg.pointsAdjustmentInput,
        }),
        invalidatesTags: ['members'],
      }),
      recordOpening: build.mutation<RecordOpeningApiResponse, RecordOpeningApiArg>({
        query: (queryArg) => ({
          url: `/members/${queryArg.memberId}/openings`,
          method: 'POST',
          body: queryArg.openingInput,
        }),
        invalidatesTags: ['members'],
      }),
      returnBalance: build.mutation<ReturnBalanceApiResponse, ReturnBalanceApiArg>({
        query: (queryArg) => ({
          url: `/members/${queryArg.memberId}/balance-returns`,
          method: 'POST',
          body: queryArg.balanceReturnInput,
        }),
        invalidatesTags: ['members'],
      }),
      getBalanceReturn: build.query<GetBalanceReturnApiResponse, GetBalanceReturnApiArg>({
        query: (queryArg) => ({ url: `/balance-returns/${queryArg.balanceReturnId}` }),
        providesTags: ['members'],
      }),
      extendCard: build.mutation<ExtendCardApiResponse, ExtendCardApiArg>({
        query: (queryArg) => ({
          url: `/member-cards/${queryArg.cardId}`,
          method: 'PATCH',
          body: queryArg.memberCardPatch,
        }),
        invalidatesTags: ['members'],
      }),
      listOrders: build.query<ListOrdersApiResponse, ListOrdersApiArg>({
        query: (queryArg) => ({
          url: `/orders`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            from: queryArg['from'],
            to: queryArg.to,
            method: queryArg.method,
            status: queryArg.status,
            kind: queryArg.kind,
            number: queryArg['number'],
            memberId: queryArg.memberId,
            clerkId: queryArg.clerkId,
            productId: queryArg.productId,
            hasCoupon: queryArg.hasCoupon,
            hasDiscount: queryArg.hasDiscount,
            serviceStaffId: queryArg.serviceStaffId,
            hasRefund: queryArg.hasRefund,
            needsReview: queryArg.needsReview,
          },
        }),
        providesTags: ['orders'],
      }),
      createOrder: build.mutation<CreateOrderApiResponse, CreateOrderApiArg>({
        query: (queryArg) => ({ url: `/orders`, method: 'POST', body: queryArg.orderInput }),
        invalidatesTags: ['orders'],
      }),
      getCouponSales: build.query<GetCouponSalesApiResponse, GetCouponSalesApiArg>({
        query: () => ({ url: `/coupon-sales` }),
        providesTags: ['orders'],
      }),
      getOrderAttention: build.query<GetOrderAttentionApiResponse, GetOrderAttentionApiArg>({
        query: () => ({ url: `/orders/attention` }),
        providesTags: ['orders'],
      }),
      reviewAllOrders: build.mutation<ReviewAllOrdersApiResponse, ReviewAllOrdersApiArg>({
        query: () => ({ url: `/orders/review`, method: 'POST' }),
        invalidatesTags: ['orders'],
      }),
      getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
        query: (queryArg) => ({ url: `/orders/${queryArg.orderId}` }),
        providesTags: ['orders'],
      }),
      reviewOrder: build.mutation<ReviewOrderApiResponse, ReviewOrderApiArg>({
        query: (queryArg) => ({ url: `/orders/${queryArg.orderId}/review`, method: 'POST' }),
        invalidatesTags: ['orders'],
      }),
      createPayment: build.mutation<CreatePaymentApiResponse, CreatePaymentApiArg>({
        query: (queryArg) => ({
          url: `/orders/${queryArg.orderId}/payments`,
          method: 'POST',
          body: queryArg.paymentInput,
        }),
        invalidatesTags: ['payments'],
      }),
      listUnresolvedPayments: build.query<ListUnresolvedPaymentsApiResponse, ListUnresolvedPaymentsApiArg>({
        query: (queryArg) => ({
          url: `/payments/unresolved`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['payments'],
      }),
      getPayment: build.query<GetPaymentApiResponse, GetPaymentApiArg>({
        query: (queryArg) => ({ url: `/payments/${queryArg.paymentId}` }),
        providesTags: ['payments'],
      }),
      cancelPayment: build.mutation<CancelPaymentApiResponse, CancelPaymentApiArg>({
        query: (queryArg) => ({ url: `/payments/${queryArg.paymentId}/cancel`, method: 'POST' }),
        invalidatesTags: ['payments'],
      }),
      closePayment: build.mutation<ClosePaymentApiResponse, ClosePaymentApiArg>({
        query: (queryArg) => ({
          url: `/payments/${queryArg.paymentId}/close`,
          method: 'POST',
          body: queryArg.paymentClosureInput,
        }),
        invalidatesTags: ['payments'],
      }),
      listPaymentAccounts: build.query<ListPaymentAccountsApiResponse, ListPaymentAccountsApiArg>({
        query: () => ({ url: `/payment-accounts` }),
        providesTags: ['payments'],
      }),
      saveWechatAccount: build.mutation<SaveWechatAccountApiResponse, SaveWechatAccountApiArg>({
        query: (queryArg) => ({ url: `/payment-accounts/wechat`, method: 'PUT', body: queryArg.wechatAccountInput }),
        invalidatesTags: ['payments'],
      }),
      saveAlipayAccount: build.mutation<SaveAlipayAccountApiResponse, SaveAlipayAccountApiArg>({
        query: (queryArg) => ({ url: `/payment-accounts/alipay`, method: 'PUT', body: queryArg.alipayAccountInput }),
        invalidatesTags: ['payments'],
      }),
      removePaymentAccount: build.mutation<RemovePaymentAccountApiResponse, RemovePaymentAccountApiArg>({
        query: (queryArg) => ({ url: `/payment-accounts/${queryArg.method}`, method: 'DELETE' }),
        invalidatesTags: ['payments'],
      }),
      refundOrder: build.mutation<RefundOrderApiResponse, RefundOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders/${queryArg.orderId}/refunds`,
          method: 'POST',
          body: queryArg.orderRefundInput,
        }),
        invalidatesTags: ['orders'],
      }),
      listOrderRefunds: build.query<ListOrderRefundsApiResponse, ListOrderRefundsApiArg>({
        query: (queryArg) => ({
          url: `/orders/${queryArg.orderId}/refunds`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['orders'],
      }),
      refundPayment: build.mutation<RefundPaymentApiResponse, RefundPaymentApiArg>({
        query: (queryArg) => ({
          url: `/payments/${queryArg.paymentId}/refund`,
          method: 'POST',
          body: queryArg.paymentRefundInput,
        }),
        invalidatesTags: ['orders'],
      }),
      previewRefund: build.mutation<PreviewRefundApiResponse, PreviewRefundApiArg>({
        query: (queryArg) => ({
          url: `/orders/${queryArg.orderId}/refunds/preview`,
          method: 'POST',
          body: queryArg.refundSelection,
        }),
        invalidatesTags: ['orders'],
      }),
      cancelOrder: build.mutation<CancelOrderApiResponse, CancelOrderApiArg>({
        query: (queryArg) => ({ url: `/orders/${queryArg.orderId}/cancel`, method: 'POST' }),
        invalidatesTags: ['orders'],
      }),
      getReport: build.query<GetReportApiResponse, GetReportApiArg>({
        query: (queryArg) => ({
          url: `/reports/summary`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
          },
        }),
        providesTags: ['reports'],
      }),
      getOpenShift: build.query<GetOpenShiftApiResponse, GetOpenShiftApiArg>({
        query: () => ({ url: `/shifts/current` }),
        providesTags: ['shifts'],
      }),
      createHandover: build.mutation<CreateHandoverApiResponse, CreateHandoverApiArg>({
        query: (queryArg) => ({ url: `/shifts`, method: 'POST', body: queryArg.handoverInput }),
        invalidatesTags: ['shifts'],
      }),
      listShifts: build.query<ListShiftsApiResponse, ListShiftsApiArg>({
        query: (queryArg) => ({
          url: `/shifts`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['shifts'],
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
      uploadPhoto: build.mutation<UploadPhotoApiResponse, UploadPhotoApiArg>({
        query: (queryArg) => ({ url: `/uploads`, method: 'POST', body: queryArg.bodyUploadPhoto }),
        invalidatesTags: ['uploads'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type GetDeletionPreviewApiResponse = /** status 200 Successful Response */ DeletionPreviewOutput;
export type GetDeletionPreviewApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = {
  deletionInput: DeletionInput;
};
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
export type GetCatalogChangesApiResponse = /** status 200 Successful Response */ CatalogChanges;
export type GetCatalogChangesApiArg = {
  cursor?: string | null;
  limit?: number;
  sinceVersion?: number;
};
export type ListCategoriesApiResponse = /** status 200 Successful Response */ CategoryPage;
export type ListCategoriesApiArg = void;
export type CreateCategoryApiResponse = /** status 201 Successful Response */ CategoryOutput;
export type CreateCategoryApiArg = {
  categoryInput: CategoryInput;
};
export type ReorderCategoriesApiResponse = /** status 200 Successful Response */ CategoryPage;
export type ReorderCategoriesApiArg = {
  categoryOrderInput: CategoryOrderInput;
};
export type RenameCategoryApiResponse = /** status 200 Successful Response */ CategoryOutput;
export type RenameCategoryApiArg = {
  categoryId: string;
  categoryInput: CategoryInput;
};
export type DeleteCategoryApiResponse = unknown;
export type DeleteCategoryApiArg = {
  categoryId: string;
};
export type ListProductsApiResponse = /** status 200 Successful Response */ ProductPage;
export type ListProductsApiArg = {
  cursor?: string | null;
  limit?: number;
  search?: string | null;
  categoryId?: string | null;
  lowStock?: boolean;
  archived?: boolean;
};
export type CreateProductApiResponse = /** status 201 Successful Response */ ProductOutput;
export type CreateProductApiArg = {
  productInput: ProductInput;
};
export type GetProductApiResponse = /** status 200 Successful Response */ ProductOutput;
export type GetProductApiArg = {
  productId: string;
};
export type UpdateProductApiResponse = /** status 200 Successful Response */ ProductOutput;
export type UpdateProductApiArg = {
  productId: string;
  productPatch: ProductPatch;
};
export type ListStockEntriesApiResponse = /** status 200 Successful Response */ StockEntryPage;
export type ListStockEntriesApiArg = {
  productId: string;
  cursor?: string | null;
  limit?: number;
};
export type AdjustStockApiResponse = /** status 201 Successful Response */ StockAdjustmentOutput;
export type AdjustStockApiArg = {
  stockAdjustmentInput: StockAdjustmentInput;
};
export type ExportProductsApiResponse = unknown;
export type ExportProductsApiArg = {
  language?: 'zh-CN' | 'en';
};
export type ExportMembersApiResponse = unknown;
export type ExportMembersApiArg = {
  language?: 'zh-CN' | 'en';
};
export type ExportLedgerApiResponse = unknown;
export type ExportLedgerApiArg = {
  language?: 'zh-CN' | 'en';
  from?: string | null;
  to?: string | null;
};
export type ExportOrdersApiResponse = unknown;
export type ExportOrdersApiArg = {
  language?: 'zh-CN' | 'en';
  from?: string | null;
  to?: string | null;
};
export type GetHealthApiResponse = /** status 200 Successful Response */ HealthOutput;
export type GetHealthApiArg = void;
export type ImportProductsApiResponse = /** status 200 Successful Response */ ProductImportOutput;
export type ImportProductsApiArg = {
  dryRun?: boolean;
  /** A JSON object from field name to 0-based column index. Replaces the match by header names. */
  mapping?: string | null;
  clientRef?: string | null;
  bodyImportProducts: BodyImportProducts;
};
export type ImportMembersApiResponse = /** status 200 Successful Response */ MemberImportOutput;
export type ImportMembersApiArg = {
  dryRun?: boolean;
  /** A JSON object from field name to 0-based column index. Replaces the match by header names. */
  mapping?: string | null;
  clientRef?: string | null;
  bodyImportMembers: BodyImportMembers;
};
export type ListCardPlansApiResponse = /** status 200 Successful Response */ CardPlanPage;
export type ListCardPlansApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateCardPlanApiResponse = /** status 201 Successful Response */ CardPlanOutput;
export type CreateCardPlanApiArg = {
  cardPlanInput: CardPlanInput;
};
export type UpdateCardPlanApiResponse = /** status 200 Successful Response */ CardPlanOutput;
export type UpdateCardPlanApiArg = {
  planId: string;
  cardPlanPatch: CardPlanPatch;
};
export type ListCouponsApiResponse = /** status 200 Successful Response */ CouponPage;
export type ListCouponsApiArg = {
  cursor?: string | null;
  limit?: number;
  /** Leave out those that have ended */
  current?: boolean;
};
export type CreateCouponApiResponse = /** status 201 Successful Response */ CouponOutput;
export type CreateCouponApiArg = {
  couponInput: CouponInput;
};
export type GetCouponApiResponse = /** status 200 Successful Response */ CouponOutput;
export type GetCouponApiArg = {
  couponId: string;
};
export type UpdateCouponApiResponse = /** status 200 Successful Response */ CouponOutput;
export type UpdateCouponApiArg = {
  couponId: string;
  couponPatch: CouponPatch;
};
export type ListCampaignsApiResponse = /** status 200 Successful Response */ CampaignPage;
export type ListCampaignsApiArg = {
  cursor?: string | null;
  limit?: number;
  /** Leave out those that have ended */
  current?: boolean;
};
export type CreateCampaignApiResponse =
  /** status 201 Successful Response */ DiscountCampaignOutput | TopupBonusCampaignOutput;
export type CreateCampaignApiArg = {
  campaignInput: CampaignInput;
};
export type UpdateCampaignApiResponse =
  /** status 200 Successful Response */ DiscountCampaignOutput | TopupBonusCampaignOutput;
export type UpdateCampaignApiArg = {
  campaignId: string;
  campaignPatch: CampaignPatch;
};
export type UpdateMemberApiResponse = /** status 200 Successful Response */ MemberDetailOutput;
export type UpdateMemberApiArg = {
  memberId: string;
  memberPatch: MemberPatch;
};
export type EraseMemberApiResponse = unknown;
export type EraseMemberApiArg = {
  memberId: string;
};
export type GetMemberApiResponse = /** status 200 Successful Response */ MemberDetailOutput;
export type GetMemberApiArg = {
  memberId: string;
};
export type IssueCouponApiResponse = /** status 201 Successful Response */ CouponIssueOutput;
export type IssueCouponApiArg = {
  couponId: string;
  couponIssueInput: CouponIssueInput;
};
export type ListIssuedCouponsApiResponse = /** status 200 Successful Response */ IssuedCouponPage;
export type ListIssuedCouponsApiArg = {
  couponId: string;
  cursor?: string | null;
  limit?: number;
  /** List the redeemed coupons in place of the unused ones */
  redeemed?: boolean;
};
export type CountCouponRecipientsApiResponse = /** status 200 Successful Response */ RecipientCountOutput;
export type CountCouponRecipientsApiArg = {
  couponId: string;
  filter: MemberFilter;
};
export type ExchangePointsApiResponse = /** status 201 Successful Response */ MemberTotalsOutput;
export type ExchangePointsApiArg = {
  memberId: string;
  couponExchangeInput: CouponExchangeInput;
};
export type ListMembersApiResponse = /** status 200 Successful Response */ MemberPage;
export type ListMembersApiArg = {
  cursor?: string | null;
  limit?: number;
  search?: string;
  filter?: MemberFilter;
  joinedFrom?: string | null;
  joinedTo?: string | null;
};
export type CreateMemberApiResponse = /** status 201 Successful Response */ MemberDetailOutput;
export type CreateMemberApiArg = {
  memberInput: MemberInput;
};
export type GetMemberCountsApiResponse = /** status 200 Successful Response */ MemberCountsOutput;
export type GetMemberCountsApiArg = void;
export type ListLedgerEntriesApiResponse = /** status 200 Successful Response */ LedgerEntryPage;
export type ListLedgerEntriesApiArg = {
  memberId: string;
  cursor?: string | null;
  limit?: number;
};
export type AdjustPointsApiResponse = /** status 201 Successful Response */ MemberTotalsOutput;
export type AdjustPointsApiArg = {
  memberId: string;
  pointsAdjustmentInput: PointsAdjustmentInput;
};
export type RecordOpeningApiResponse = /** status 201 Successful Response */ MemberTotalsOutput;
export type RecordOpeningApiArg = {
  memberId: string;
  openingInput: OpeningInput;
};
export type ReturnBalanceApiResponse = /** status 201 Successful Response */ BalanceReturnOutput;
export type ReturnBalanceApiArg = {
  memberId: string;
  balanceReturnInput: BalanceReturnInput;
};
export type GetBalanceReturnApiResponse = /** status 200 Successful Response */ BalanceReturnOutput;
export type GetBalanceReturnApiArg = {
  balanceReturnId: string;
};
export type ExtendCardApiResponse = /** status 200 Successful Response */ MemberCardOutput;
export type ExtendCardApiArg = {
  cardId: string;
  memberCardPatch: MemberCardPatch;
};
export type ListOrdersApiResponse = /** status 200 Successful Response */ OrderPage;
export type ListOrdersApiArg = {
  cursor?: string | null;
  limit?: number;
  from?: string | null;
  to?: string | null;
  method?: PaymentMethod | null;
  status?: OrderStatus | null;
  kind?: OrderKind | null;
  /** The order number or its first characters. */
  number?: string | null;
  memberId?: string | null;
  clerkId?: string | null;
  productId?: string | null;
  hasCoupon?: boolean | null;
  hasDiscount?: boolean | null;
  /** The staff member of one of the lines. */
  serviceStaffId?: string | null;
  /** If true, `from` and `to` select the day of the refund. */
  hasRefund?: boolean | null;
  needsReview?: boolean | null;
};
export type CreateOrderApiResponse = /** status 201 Successful Response */ OrderOutput;
export type CreateOrderApiArg = {
  orderInput: OrderInput;
};
export type GetCouponSalesApiResponse = /** status 200 Successful Response */ CouponSalesOutput;
export type GetCouponSalesApiArg = void;
export type GetOrderAttentionApiResponse = /** status 200 Successful Response */ OrderAttentionOutput;
export type GetOrderAttentionApiArg = void;
export type ReviewAllOrdersApiResponse = /** status 200 Successful Response */ OrderAttentionOutput;
export type ReviewAllOrdersApiArg = void;
export type GetOrderApiResponse = /** status 200 Successful Response */ OrderOutput;
export type GetOrderApiArg = {
  orderId: string;
};
export type ReviewOrderApiResponse = /** status 200 Successful Response */ OrderOutput;
export type ReviewOrderApiArg = {
  orderId: string;
};
export type CreatePaymentApiResponse = /** status 201 Successful Response */ PaymentOutput;
export type CreatePaymentApiArg = {
  orderId: string;
  paymentInput: PaymentInput;
};
export type ListUnresolvedPaymentsApiResponse = /** status 200 Successful Response */ UnresolvedPaymentPage;
export type ListUnresolvedPaymentsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetPaymentApiResponse = /** status 200 Successful Response */ PaymentOutput;
export type GetPaymentApiArg = {
  paymentId: string;
};
export type CancelPaymentApiResponse = /** status 200 Successful Response */ PaymentOutput;
export type CancelPaymentApiArg = {
  paymentId: string;
};
export type ClosePaymentApiResponse = /** status 200 Successful Response */ PaymentOutput;
export type ClosePaymentApiArg = {
  paymentId: string;
  paymentClosureInput: PaymentClosureInput;
};
export type ListPaymentAccountsApiResponse = /** status 200 Successful Response */ PaymentAccountPage;
export type ListPaymentAccountsApiArg = void;
export type SaveWechatAccountApiResponse = /** status 200 Successful Response */ PaymentAccountOutput;
export type SaveWechatAccountApiArg = {
  wechatAccountInput: WechatAccountInput;
};
export type SaveAlipayAccountApiResponse = /** status 200 Successful Response */ PaymentAccountOutput;
export type SaveAlipayAccountApiArg = {
  alipayAccountInput: AlipayAccountInput;
};
export type RemovePaymentAccountApiResponse = unknown;
export type RemovePaymentAccountApiArg = {
  method: ProviderMethod;
};
export type RefundOrderApiResponse = /** status 201 Successful Response */ RefundOutput;
export type RefundOrderApiArg = {
  orderId: string;
  orderRefundInput: OrderRefundInput;
};
export type ListOrderRefundsApiResponse = /** status 200 Successful Response */ RefundPage;
export type ListOrderRefundsApiArg = {
  orderId: string;
  cursor?: string | null;
  limit?: number;
};
export type RefundPaymentApiResponse = /** status 201 Successful Response */ RefundOutput;
export type RefundPaymentApiArg = {
  paymentId: string;
  paymentRefundInput: PaymentRefundInput;
};
export type PreviewRefundApiResponse = /** status 200 Successful Response */ RefundEffectsOutput;
export type PreviewRefundApiArg = {
  orderId: string;
  refundSelection: RefundSelection;
};
export type CancelOrderApiResponse = /** status 200 Successful Response */ OrderOutput;
export type CancelOrderApiArg = {
  orderId: string;
};
export type GetReportApiResponse = /** status 200 Successful Response */ ReportOutput;
export type GetReportApiArg = {
  from: string;
  to: string;
};
export type GetOpenShiftApiResponse = /** status 200 Successful Response */ OpenShiftOutput;
export type GetOpenShiftApiArg = void;
export type CreateHandoverApiResponse = /** status 201 Successful Response */ ShiftOutput;
export type CreateHandoverApiArg = {
  handoverInput: HandoverInput;
};
export type ListShiftsApiResponse = /** status 200 Successful Response */ ShiftPage;
export type ListShiftsApiArg = {
  cursor?: string | null;
  limit?: number;
};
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
export type UploadPhotoApiResponse = /** status 201 Successful Response */ UploadOutput;
export type UploadPhotoApiArg = {
  bodyUploadPhoto: BodyUploadPhoto;
};
export type DeletionPreviewOutput = {
  deletesStore: boolean;
  outstandingBalanceCents: number;
  fundedMemberCount: number;
  outstandingDebtCents: number;
  remainingVisitCount: number;
};
export type ErrorOutput = {
  code: string;
  message: string;
  details: {
    [key: string]: unknown;
  };
};
export type DeletionInput = {
  code: string;
};
export type SmsRequestOutput = {
  resendAfterSeconds: number;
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
export type ProductOutput = {
  id: string;
  categoryId: string | null;
  name: string;
  pinyinInitials: string;
  priceCents: number;
  /** Always null for a clerk. */
  costCents: number | null;
  barcode: string | null;
  plu: number | null;
  unit: string;
  weighed: boolean;
  isService: boolean;
  stock: string | null;
  lowStockThreshold: string | null;
  photoUrl: string | null;
  archived: boolean;
};
export type CategoryOutput = {
  id: string;
  name: string;
  sort: number;
};
export type CatalogChanges = {
  items: ProductOutput[];
  nextCursor: string | null;
  /** On the last page, the `sinceVersion` of the next request. */
  version: number;
  /** Every category, changed or not. */
  categories: CategoryOutput[];
};
export type CategoryPage = {
  items: CategoryOutput[];
  nextCursor: string | null;
};
export type CategoryInput = {
  name: string;
};
export type CategoryOrderInput = {
  categoryIds: string[];
};
export type ProductPage = {
  items: ProductOutput[];
  nextCursor: string | null;
};
export type ProductInput = {
  clientRef?: string | null;
  name: string;
  priceCents: number;
  categoryId?: string | null;
  costCents?: number | null;
  barcode?: string | null;
  plu?: number | null;
  /** Defaults to kg for a weighed product, and otherwise to 件. */
  unit?: string | null;
  weighed?: boolean;
  isService?: boolean;
  stock?: string | null;
  lowStockThreshold?: string | null;
  photoUrl?: string | null;
};
export type ProductPatch = {
  name?: string | null;
  priceCents?: number | null;
  categoryId?: string | null;
  costCents?: number | null;
  barcode?: string | null;
  plu?: number | null;
  unit?: string | null;
  weighed?: boolean | null;
  isService?: boolean | null;
  /** A quantity starts tracking the product's stock, and null stops it. */
  stock?: string | null;
  lowStockThreshold?: string | null;
  photoUrl?: string | null;
  archived?: boolean | null;
};
export type StockEntryType = 'initial' | 'sale' | 'refund' | 'receipt' | 'count' | 'waste' | 'tracking_stopped';
export type StockEntryOutput = {
  id: string;
  type: StockEntryType;
  change: string;
  stock: string;
  unitCostCents: number | null;
  reason: string | null;
  orderId: string | null;
  staffName: string | null;
  createdAt: string;
};
export type StockEntryPage = {
  items: StockEntryOutput[];
  nextCursor: string | null;
};
export type StockAdjustmentOutput = {
  products: ProductOutput[];
};
export type StockAdjustmentLine = {
  productId: string;
  /** Received, counted or written off. */
  qty: string;
  /** On a receipt, becomes the product's cost. */
  unitCostCents?: number | null;
};
export type StockAdjustmentInput = {
  clientRef: string;
  type: 'receipt' | 'count' | 'waste';
  reason?: string | null;
  lines: StockAdjustmentLine[];
};
export type HealthOutput = {
  status: 'ok';
};
export type ImportColumn = {
  header: string;
  samples: string[];
};
export type ImportLayout = {
  sheetName: string | null;
  headerRow: number;
  columns: ImportColumn[];
  mapping: {
    [key: string]: number;
  };
};
export type RowErrorCode =
  | 'missing_value'
  | 'invalid_value'
  | 'too_long'
  | 'invalid_number'
  | 'out_of_range'
  | 'scientific_notation'
  | 'fraction_of_fen'
  | 'too_many_decimals'
  | 'invalid_date'
  | 'invalid_phone'
  | 'masked_phone'
  | 'extra_cells'
  | 'invalid_weight_unit'
  | 'balance_mismatch'
  | 'duplicate_barcode'
  | 'duplicate_plu'
  | 'duplicate_phone'
  | 'duplicate_card_number'
  | 'duplicate_row'
  | 'already_exists';
export type ImportRowError = {
  row: number;
  /** The column's header in the file. */
  column: string;
  field: string;
  code: RowErrorCode;
  value: string;
};
export type ProductImportOutput = {
  layout: ImportLayout;
  /** Data rows in the file: accepted, already in the store, or invalid. */
  rowCount: number;
  acceptedRowCount: number;
  existingRowCount: number;
  invalidRowCount: number;
  errorCount: number;
  /** The first errors; those of invalid rows come first. */
  errors: ImportRowError[];
  categoryCount: number;
  totalPriceCents: number;
  totalStock: string;
};
export type BodyImportProducts = {
  file: Blob;
};
export type MemberImportOutput = {
  layout: ImportLayout;
  /** Data rows in the file: accepted, already in the store, or invalid. */
  rowCount: number;
  acceptedRowCount: number;
  existingRowCount: number;
  invalidRowCount: number;
  errorCount: number;
  /** The first errors; those of invalid rows come first. */
  errors: ImportRowError[];
  totalBalanceCents: number;
  totalBonusCents: number;
  totalDebtCents: number;
  totalPoints: number;
};
export type BodyImportMembers = {
  file: Blob;
};
export type CardPlanType = 'stored_value' | 'discount' | 'visit';
export type CardPlanOutput = {
  id: string;
  type: CardPlanType;
  name: string;
  priceCents: number;
  bonusCents: number;
  discountPct: number | null;
  visits: number | null;
  serviceProductIds: string[];
  validDays: number | null;
  retired: boolean;
};
export type CardPlanPage = {
  items: CardPlanOutput[];
  nextCursor: string | null;
};
export type CardPlanInput = {
  type: CardPlanType;
  name: string;
  priceCents: number;
  bonusCents?: number;
  discountPct?: number | null;
  visits?: number | null;
  serviceProductIds?: string[];
  validDays?: number | null;
};
export type CardPlanPatch = {
  name?: string | null;
  priceCents?: number | null;
  bonusCents?: number | null;
  discountPct?: number | null;
  visits?: number | null;
  serviceProductIds?: string[] | null;
  validDays?: number | null;
  retired?: boolean | null;
};
export type CouponKind = 'amount_off' | 'percent_off';
export type CouponState = 'issuing' | 'stopped' | 'fully_issued' | 'expired';
export type CouponOutput = {
  name: string;
  kind: CouponKind;
  value: number;
  minSpendCents: number;
  validFrom: string;
  validTo: string;
  id: string;
  totalQty: number;
  pointsCost: number | null;
  stopped: boolean;
  issuedCount: number;
  redeemedCount: number;
  state: CouponState;
};
export type CouponPage = {
  items: CouponOutput[];
  nextCursor: string | null;
};
export type CouponInput = {
  name: string;
  kind: CouponKind;
  value: number;
  minSpendCents: number;
  validFrom: string;
  validTo: string;
  totalQty: number;
  pointsCost?: number | null;
};
export type CouponPatch = {
  name?: string | null;
  totalQty?: number | null;
  pointsCost?: number | null;
  stopped?: boolean | null;
};
export type DiscountParamsOutput = {
  discountPct: number;
  categoryIds: string[];
};
export type DiscountCampaignOutput = {
  id: string;
  name: string;
  startsAt: string;
  endsAt: string;
  active: boolean;
  kind: 'discount';
  params: DiscountParamsOutput;
};
export type TopupBonusParamsOutput = {
  minTopupCents: number;
  bonusCents: number;
};
export type TopupBonusCampaignOutput = {
  id: string;
  name: string;
  startsAt: string;
  endsAt: string;
  active: boolean;
  kind: 'topup_bonus';
  params: TopupBonusParamsOutput;
};
export type CampaignPage = {
  items: (DiscountCampaignOutput | TopupBonusCampaignOutput)[];
  nextCursor: string | null;
};
export type CampaignKind = 'topup_bonus' | 'discount';
export type DiscountParams = {
  discountPct: number;
  /** Empty means all lines */
  categoryIds?: string[];
};
export type TopupBonusParams = {
  minTopupCents: number;
  bonusCents: number;
};
export type CampaignInput = {
  name: string;
  kind: CampaignKind;
  params: DiscountParams | TopupBonusParams;
  startsAt: string;
  endsAt: string;
  active?: boolean;
};
export type CampaignPatch = {
  name?: string | null;
  params?: DiscountParams | TopupBonusParams | null;
  startsAt?: string | null;
  endsAt?: string | null;
  active?: boolean | null;
};
export type CardStatus = 'active' | 'used_up' | 'expired' | 'cancelled';
export type MemberCardOutput = {
  id: string;
  planId: string;
  orderId: string | null;
  type: 'discount' | 'visit';
  name: string;
  priceCents: number;
  discountPct: number | null;
  visits: number | null;
  remainingVisits: number | null;
  serviceProductIds: string[];
  expiresAt: string | null;
  status: CardStatus;
};
export type MemberCouponStatus = 'issued' | 'redeemed' | 'expired';
export type MemberCouponOutput = {
  name: string;
  kind: CouponKind;
  value: number;
  minSpendCents: number;
  validFrom: string;
  validTo: string;
  id: string;
  couponId: string;
  status: MemberCouponStatus;
  redeemedOrderId: string | null;
};
export type MemberDetailOutput = {
  id: string;
  name: string;
  phone: string | null;
  maskedPhone: string | null;
  birthday: string | null;
  code: string;
  cardNumber: string | null;
  licencePlate: string | null;
  balanceCents: number;
  bonusCents: number;
  debtCents: number;
  points: number;
  /** Of the best active discount card, or 0 */
  discountPct: number;
  /** On all active visit cards */
  remainingVisits: number;
  createdAt: string;
  lastVisitAt: string | null;
  erasedAt: string | null;
  cards: MemberCardOutput[];
  coupons: MemberCouponOutput[];
};
export type MemberPatch = {
  name?: string | null;
  phone?: string | null;
  birthday?: string | null;
  cardNumber?: string | null;
  licencePlate?: string | null;
};
export type CouponIssueOutput = {
  issuedCount: number;
};
export type MemberFilter = 'all' | 'has_balance' | 'has_debt' | 'birthday_this_month' | 'inactive';
export type CouponIssueInput = {
  clientRef: string;
  memberIds?: string[] | null;
  /** Skips members who hold this coupon unused */
  filter?: MemberFilter | null;
};
export type IssuedCouponOutput = {
  id: string;
  memberId: string;
  memberName: string;
  maskedPhone: string | null;
  issuedAt: string;
  redeemedAt: string | null;
  redeemedOrderId: string | null;
  redeemedOrderNumber: string | null;
  redeemedOrderTotalCents: number | null;
};
export type IssuedCouponPage = {
  items: IssuedCouponOutput[];
  nextCursor: string | null;
};
export type RecipientCountOutput = {
  recipientCount: number;
};
export type MemberTotalsOutput = {
  balanceCents: number;
  bonusCents: number;
  debtCents: number;
  points: number;
};
export type CouponExchangeInput = {
  clientRef: string;
  couponId: string;
};
export type MemberOutput = {
  id: string;
  name: string;
  phone: string | null;
  maskedPhone: string | null;
  birthday: string | null;
  code: string;
  cardNumber: string | null;
  licencePlate: string | null;
  balanceCents: number;
  bonusCents: number;
  debtCents: number;
  points: number;
  /** Of the best active discount card, or 0 */
  discountPct: number;
  /** On all active visit cards */
  remainingVisits: number;
  createdAt: string;
  lastVisitAt: string | null;
  erasedAt: string | null;
};
export type MemberPage = {
  items: MemberOutput[];
  nextCursor: string | null;
};
export type MemberInput = {
  name: string;
  phone: string;
  birthday?: string | null;
  cardNumber?: string | null;
  licencePlate?: string | null;
};
export type MemberCountsOutput = {
  totalCount: number;
  joinedTodayCount: number;
};
export type LedgerEntryType =
  'topup' | 'spend' | 'refund' | 'debt' | 'debt_settle' | 'points' | 'opening' | 'balance_return';
export type LedgerEntryOutput = {
  id: string;
  memberId: string;
  type: LedgerEntryType;
  /** The signed change of the balance or of the debt */
  amountCents: number;
  balanceDeltaCents: number;
  bonusDeltaCents: number;
  debtDeltaCents: number;
  pointsDelta: number;
  balanceCents: number;
  debtCents: number;
  points: number;
  orderId: string | null;
  paymentMethod: string | null;
  reason: string | null;
  staffName: string | null;
  createdAt: string;
};
export type LedgerEntryPage = {
  items: LedgerEntryOutput[];
  nextCursor: string | null;
};
export type PointsAdjustmentInput = {
  clientRef: string;
  pointsDelta: number;
  reason: string;
};
export type OpeningCardInput = {
  planId: string;
  remainingVisits: number;
  /** Defaults to the plan's validDays, counted from today */
  expiresAt?: string | null;
};
export type OpeningInput = {
  clientRef: string;
  /** Includes bonusCents */
  balanceCents?: number;
  bonusCents?: number;
  points?: number;
  card?: OpeningCardInput | null;
};
export type PayoutMethod = 'cash' | 'external';
export type BalanceReturnOutput = {
  id: string;
  number: string;
  memberId: string;
  memberName: string;
  maskedPhone: string | null;
  staffName: string;
  balanceCents: number;
  bonusCents: number;
  refundableCents: number;
  payoutCents: number;
  method: PayoutMethod;
  createdAt: string;
};
export type BalanceReturnInput = {
  clientRef: string;
  /** The balance that the owner saw */
  balanceCents: number;
  payoutCents: number;
  method: PayoutMethod;
};
export type MemberCardPatch = {
  /** Null removes the expiry */
  expiresAt: string | null;
};
export type OrderKind = 'sale' | 'topup' | 'card' | 'debt_settlement';
export type OrderStatus = 'pending' | 'paid' | 'failed' | 'partially_refunded' | 'refunded';
export type OrderMemberOutput = {
  id: string;
  name: string;
  maskedPhone: string | null;
  balanceCents: number;
  debtCents: number;
  points: number;
};
export type CardTerms = {
  type: CardPlanType;
  discountPct: number | null;
  visits: number | null;
  serviceProductIds: string[];
  validDays: number | null;
};
export type ReviewReason = 'price_differs' | 'other_clerk' | 'earlier_day';
export type OrderLineOutput = {
  id: string;
  productId: string | null;
  /** Empty for a typed amount without a name. */
  name: string;
  unit: string;
  weighed: boolean;
  isService: boolean;
  note: string | null;
  staffId: string | null;
  staffName: string | null;
  qty: string;
  listPriceCents: number;
  unitPriceCents: number;
  lineCents: number;
  netCents: number;
  memberCardId: string | null;
  cardName: string | null;
  /** The visits left on the card after this order. */
  remainingVisits: number | null;
  /** Includes pending refunds. */
  refundedQty: string;
  /** Includes pending refunds. */
  refundedCents: number;
};
export type PaymentMethod = 'wechat' | 'alipay' | 'bestpay' | 'cash' | 'stored_value' | 'on_account' | 'external';
export type PaymentStatus = 'pending' | 'user_paying' | 'succeeded' | 'failed' | 'refunded';
export type PaymentOutput = {
  id: string;
  orderId: string;
  clientRef: string | null;
  method: PaymentMethod;
  status: PaymentStatus;
  amountCents: number;
  receivedCents: number | null;
  changeCents: number;
  bonusCents: number;
  refundedCents: number;
  pendingRefundCents: number;
  refundableCents: number;
  providerOrderNumber: string | null;
  providerTxnId: string | null;
  errorCode: string | null;
  chargeReturned: boolean;
  closeReason: string | null;
  createdAt: string;
  succeededAt: string | null;
  cancelRequestedAt: string | null;
};
export type OrderOutput = {
  id: string;
  clientRef: string;
  number: string;
  kind: OrderKind;
  status: OrderStatus;
  clerkId: string;
  clerkName: string;
  memberId: string | null;
  /** Once the order is paid, with the figures of that time. */
  member: OrderMemberOutput | null;
  tableNo: string | null;
  licencePlate: string | null;
  subtotalCents: number;
  memberDiscountCents: number;
  campaignDiscountCents: number;
  couponDiscountCents: number;
  manualReductionCents: number;
  discountCents: number;
  totalCents: number;
  paidCents: number;
  /** What no succeeded or unresolved payment of a pending order covers. */
  dueCents: number;
  changeCents: number;
  refundedCents: number;
  refundableCents: number;
  memberDiscountPct: number;
  memberCouponId: string | null;
  couponName: string | null;
  planId: string | null;
  planName: string | null;
  cardTerms: CardTerms | null;
  topupBonusCents: number;
  pointsEarned: number;
  pointsReversed: number;
  createdAt: string;
  soldAt: string;
  businessDate: string;
  uploaderId: string | null;
  syncedAt: string | null;
  needsReview: boolean;
  reviewReasons: ReviewReason[] | null;
  lines: OrderLineOutput[];
  payments: PaymentOutput[];
};
export type OrderDayOutput = {
  date: string;
  orderCount: number;
  /** The paid totals less their refunds. Without a `kind` filter, of sales and cards only. */
  totalCents: number;
};
export type OrderPage = {
  items: OrderOutput[];
  nextCursor: string | null;
  /** One entry for each day that has an order in `items`. */
  days: OrderDayOutput[];
};
export type OrderLineInput = {
  productId?: string | null;
  name?: string | null;
  qty: string;
  unitPriceCents?: number | null;
  staffId?: string | null;
  memberCardId?: string | null;
  note?: string | null;
  /** Only with soldAt. Defaults to the line's amount. */
  netCents?: number | null;
};
export type PaymentAmountInput = {
  method: PaymentMethod;
  amountCents: number;
  /** The cash handed over. Ignored for other methods. */
  receivedCents?: number | null;
};
export type OrderInput = {
  clientRef: string;
  kind?: OrderKind;
  memberId?: string | null;
  lines?: OrderLineInput[];
  applyMemberDiscount?: boolean;
  memberCouponId?: string | null;
  manualReductionCents?: number;
  planId?: string | null;
  amountCents?: number | null;
  /** The total that the clerk saw. */
  totalCents?: number | null;
  payments?: PaymentAmountInput[];
  /** Marks a completed cash sale, which is recorded as charged. */
  soldAt?: string | null;
  /** Who made the sale. Ignored without soldAt. */
  clerkId?: string | null;
  tableNo?: string | null;
  licencePlate?: string | null;
};
export type CouponSalesOutput = {
  monthSalesCents: number;
};
export type OrderAttentionOutput = {
  needsReviewCount: number;
  pendingCount: number;
};
export type PaymentInput = {
  method: PaymentMethod;
  amountCents: number;
  /** The cash handed over. Ignored for other methods. */
  receivedCents?: number | null;
  clientRef?: string | null;
  /** The customer's code, for scan-to-pay. */
  code?: string | null;
};
export type UnresolvedPaymentPage = {
  items: PaymentOutput[];
  nextCursor: string | null;
};
export type PaymentClosureInput = {
  reason: string;
};
export type ProviderMethod = 'wechat' | 'alipay' | 'bestpay';
export type PaymentAccountStatus = 'ready' | 'not_configured' | 'unavailable';
export type PaymentAccountOutput = {
  method: ProviderMethod;
  status: PaymentAccountStatus;
  /** The last 4 characters of the stored merchant or app id. */
  merchantIdSuffix: string | null;
  verifiedAt: string | null;
};
export type PaymentAccountPage = {
  items: PaymentAccountOutput[];
  nextCursor: string | null;
};
export type WechatAccountInput = {
  /** The merchant's RSA key, as PKCS#1 or PKCS#8. */
  privateKey: string;
  /** The provider's RSA key, not the merchant's. */
  publicKey: string;
  merchantId: string;
  appId: string;
  certificateSerialNumber: string;
  publicKeyId: string;
  apiV3Key: string;
};
export type AlipayAccountInput = {
  /** The merchant's RSA key, as PKCS#1 or PKCS#8. */
  privateKey: string;
  /** The provider's RSA key, not the merchant's. */
  publicKey: string;
  appId: string;
};
export type RefundLineOutput = {
  orderLineId: string;
  name: string;
  unit: string;
  qty: string;
  amountCents: number;
  visitCount: number;
  tracksStock: boolean;
};
export type RefundStatus = 'pending' | 'succeeded' | 'failed';
export type RefundPartOutput = {
  paymentId: string;
  method: PaymentMethod;
  status: RefundStatus;
  amountCents: number;
  /** The cash to hand over: a cash part, or an on-account part beyond the debt. */
  cashCents: number;
  bonusCents: number;
  errorCode: string | null;
};
export type RefundOutput = {
  amountCents: number;
  lines: RefundLineOutput[];
  parts: RefundPartOutput[];
  restock: boolean;
  /** 0 or negative. */
  pointsDelta: number;
  couponReturned: boolean;
  /** The visits that return to the member's cards. */
  visitCount: number;
  /** A top-up's price and bonus, taken from the member's balance. */
  balanceRemovedCents: number;
  /** A settlement's amount, added to the member's debt. */
  debtRestoredCents: number;
  cardCancelled: boolean;
  id: string;
  orderId: string;
  clientRef: string | null;
  status: RefundStatus;
  errorCode: string | null;
  isCancellation: boolean;
  staffId: string;
  staffName: string;
  /** With the current figures. */
  member: OrderMemberOutput | null;
  createdAt: string;
  succeededAt: string | null;
};
export type RefundLineInput = {
  orderLineId: string;
  qty: string;
};
export type OrderRefundInput = {
  lines?: RefundLineInput[] | null;
  amountCents?: number | null;
  /** With amountCents: the one payment that is refunded. */
  paymentId?: string | null;
  restock?: boolean;
  clientRef: string;
};
export type RefundPage = {
  items: RefundOutput[];
  nextCursor: string | null;
};
export type PaymentRefundInput = {
  clientRef?: string | null;
  amountCents: number;
};
export type RefundEffectsOutput = {
  amountCents: number;
  lines: RefundLineOutput[];
  parts: RefundPartOutput[];
  restock: boolean;
  /** 0 or negative. */
  pointsDelta: number;
  couponReturned: boolean;
  /** The visits that return to the member's cards. */
  visitCount: number;
  /** A top-up's price and bonus, taken from the member's balance. */
  balanceRemovedCents: number;
  /** A settlement's amount, added to the member's debt. */
  debtRestoredCents: number;
  cardCancelled: boolean;
};
export type RefundSelection = {
  lines?: RefundLineInput[] | null;
  amountCents?: number | null;
  /** With amountCents: the one payment that is refunded. */
  paymentId?: string | null;
  restock?: boolean;
};
export type MethodAmountOutput = {
  method: PaymentMethod;
  amountCents: number;
};
export type DailyRevenueOutput = {
  date: string;
  amountCents: number;
};
export type HourlyRevenueOutput = {
  hour: number;
  amountCents: number;
};
export type TopProductOutput = {
  productId: string;
  name: string;
  unit: string;
  qty: string;
  amountCents: number;
};
export type ClerkTakingsOutput = {
  staffId: string;
  name: string;
  revenueCents: number;
  orderCount: number;
  externalCents: number;
};
export type StaffServicesOutput = {
  staffId: string;
  name: string;
  qty: string;
  amountCents: number;
};
export type GrossProfitOutput = {
  amountCents: number;
  costCents: number;
  uncostedLineCount: number;
};
export type ReportOutput = {
  revenueCents: number;
  previousRevenueCents: number;
  orderCount: number;
  averageTicketCents: number;
  revenueByMethod: MethodAmountOutput[];
  dailyRevenue: DailyRevenueOutput[];
  hourlyRevenue: HourlyRevenueOutput[];
  refundCents: number;
  discountCents: number;
  receivedCents: number;
  receivedByMethod: MethodAmountOutput[];
  topupCents: number;
  topupBonusCents: number;
  storedValueSpendCents: number;
  storedValueBonusSpendCents: number;
  settlementCents: number;
  balancePayoutCents: number;
  couponCount: number;
  couponDiscountCents: number;
  newMemberCount: number;
  outstandingDebtCents: number;
  debtorCount: number;
  outstandingBalanceCents: number;
  topProducts: TopProductOutput[];
  takingsByClerk: ClerkTakingsOutput[];
  servicesByStaff: StaffServicesOutput[];
  grossProfit: GrossProfitOutput | null;
};
export type MethodTakingsOutput = {
  method: PaymentMethod;
  paidCents: number;
  refundedCents: number;
  payoutCents: number;
  netCents: number;
};
export type OpenShiftOutput = {
  startedAt: string;
  takings: MethodTakingsOutput[];
  netCashCents: number;
  suggestedOpeningCashCents: number;
};
export type ShiftOutput = {
  id: string;
  staffId: string;
  staffName: string;
  startedAt: string;
  endedAt: string;
  takings: MethodTakingsOutput[];
  openingCashCents: number;
  expectedCashCents: number;
  countedCashCents: number;
  differenceCents: number;
  note: string;
};
export type HandoverInput = {
  clientRef: string;
  openingCashCents: number;
  countedCashCents: number;
  note?: string;
};
export type ShiftPage = {
  items: ShiftOutput[];
  nextCursor: string | null;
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
export type UploadOutput = {
  url: string;
};
export type BodyUploadPhoto = {
  file: Blob;
};
export const {
  useGetDeletionPreviewQuery,
  useLazyGetDeletionPreviewQuery,
  useDeleteAccountMutation,
  useRequestSmsCodeMutation,
  useVerifySmsCodeMutation,
  useGetSessionQuery,
  useLazyGetSessionQuery,
  useRenewTokenMutation,
  useSignOutMutation,
  useGetCatalogChangesQuery,
  useLazyGetCatalogChangesQuery,
  useListCategoriesQuery,
  useLazyListCategoriesQuery,
  useCreateCategoryMutation,
  useReorderCategoriesMutation,
  useRenameCategoryMutation,
  useDeleteCategoryMutation,
  useListProductsQuery,
  useLazyListProductsQuery,
  useCreateProductMutation,
  useGetProductQuery,
  useLazyGetProductQuery,
  useUpdateProductMutation,
  useListStockEntriesQuery,
  useLazyListStockEntriesQuery,
  useAdjustStockMutation,
  useExportProductsQuery,
  useLazyExportProductsQuery,
  useExportMembersQuery,
  useLazyExportMembersQuery,
  useExportLedgerQuery,
  useLazyExportLedgerQuery,
  useExportOrdersQuery,
  useLazyExportOrdersQuery,
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useImportProductsMutation,
  useImportMembersMutation,
  useListCardPlansQuery,
  useLazyListCardPlansQuery,
  useCreateCardPlanMutation,
  useUpdateCardPlanMutation,
  useListCouponsQuery,
  useLazyListCouponsQuery,
  useCreateCouponMutation,
  useGetCouponQuery,
  useLazyGetCouponQuery,
  useUpdateCouponMutation,
  useListCampaignsQuery,
  useLazyListCampaignsQuery,
  useCreateCampaignMutation,
  useUpdateCampaignMutation,
  useUpdateMemberMutation,
  useEraseMemberMutation,
  useGetMemberQuery,
  useLazyGetMemberQuery,
  useIssueCouponMutation,
  useListIssuedCouponsQuery,
  useLazyListIssuedCouponsQuery,
  useCountCouponRecipientsQuery,
  useLazyCountCouponRecipientsQuery,
  useExchangePointsMutation,
  useListMembersQuery,
  useLazyListMembersQuery,
  useCreateMemberMutation,
  useGetMemberCountsQuery,
  useLazyGetMemberCountsQuery,
  useListLedgerEntriesQuery,
  useLazyListLedgerEntriesQuery,
  useAdjustPointsMutation,
  useRecordOpeningMutation,
  useReturnBalanceMutation,
  useGetBalanceReturnQuery,
  useLazyGetBalanceReturnQuery,
  useExtendCardMutation,
  useListOrdersQuery,
  useLazyListOrdersQuery,
  useCreateOrderMutation,
  useGetCouponSalesQuery,
  useLazyGetCouponSalesQuery,
  useGetOrderAttentionQuery,
  useLazyGetOrderAttentionQuery,
  useReviewAllOrdersMutation,
  useGetOrderQuery,
  useLazyGetOrderQuery,
  useReviewOrderMutation,
  useCreatePaymentMutation,
  useListUnresolvedPaymentsQuery,
  useLazyListUnresolvedPaymentsQuery,
  useGetPaymentQuery,
  useLazyGetPaymentQuery,
  useCancelPaymentMutation,
  useClosePaymentMutation,
  useListPaymentAccountsQuery,
  useLazyListPaymentAccountsQuery,
  useSaveWechatAccountMutation,
  useSaveAlipayAccountMutation,
  useRemovePaymentAccountMutation,
  useRefundOrderMutation,
  useListOrderRefundsQuery,
  useLazyListOrderRefundsQuery,
  useRefundPaymentMutation,
  usePreviewRefundMutation,
  useCancelOrderMutation,
  useGetReportQuery,
  useLazyGetReportQuery,
  useGetOpenShiftQuery,
  useLazyGetOpenShiftQuery,
  useCreateHandoverMutation,
  useListShiftsQuery,
  useLazyListShiftsQuery,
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
  useUploadPhotoMutation,
} = injectedRtkApi;
