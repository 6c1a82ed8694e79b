import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationOptions, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { Capability } from '@/store';

import type { AccountStackParams, AccountTabParams } from './screens/account';
import type { CatalogStackParams, CatalogTabParams } from './screens/catalog';
import type { CheckoutStackParams, CheckoutTabParams } from './screens/checkout';
import type { DevicesStackParams } from './screens/devices';
import type { MarketingStackParams, MarketingTabParams } from './screens/marketing';
import type { MembersStackParams, MembersTabParams } from './screens/members';
import type { OrdersStackParams } from './screens/orders';
import type { PaymentStackParams } from './screens/payment';
import type { ReportsStackParams, ReportsTabParams } from './screens/reports';

export type TabParams = AccountTabParams &
  CatalogTabParams &
  CheckoutTabParams &
  MarketingTabParams &
  MembersTabParams &
  ReportsTabParams;

export type RootStackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AccountStackParams &
  CatalogStackParams &
  CheckoutStackParams &
  DevicesStackParams &
  MarketingStackParams &
  MembersStackParams &
  OrdersStackParams &
  PaymentStackParams &
  ReportsStackParams;

export type StackScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<RootStackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<RootStackParams>
>;

export interface StackScreenDefinition<Name extends keyof RootStackParams> {
  component: ComponentType<StackScreenProps<Name>>;
  /** The route exists only for staff who have this capability. */
  requires?: Capability;
  options?: NativeStackNavigationOptions;
}

export type StackScreenTable<Params> = { [Name in keyof Params & keyof RootStackParams]: StackScreenDefinition<Name> };

export type TabScreenTable<Params> = { [Name in keyof Params & keyof TabParams]: ComponentType<TabScreenProps<Name>> };

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
