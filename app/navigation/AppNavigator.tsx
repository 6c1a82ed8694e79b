import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { FirstLaunchScreen, PrivacyScreen } from '@/screens/Privacy';
import { SignInScreen } from '@/screens/SignIn';
import { StoreSetupScreen } from '@/screens/StoreSetup';
import { hasPermission, selectAuthStatus, selectSettings, useAppSelector, useSession } from '@/store';

import { STACK_SCREENS } from './screenTables';
import { TabNavigator } from './TabNavigator';
import type { RootStackParams } from './types';

type SignedOutStackParams = { FirstLaunch: undefined; SignIn: undefined; StoreSetup: undefined; Privacy: undefined };

const SCREEN_OPTIONS = { headerShown: false };
const Stack = createNativeStackNavigator<RootStackParams>();
const SignedOutStack = createNativeStackNavigator<SignedOutStackParams>();

function SignedInNavigator(): ReactElement {
  const { staff } = useSession();
  const permittedScreens = Object.entries(STACK_SCREENS).filter(
    ([, { requires }]) => !requires || hasPermission(staff, requires)
  );
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {permittedScreens.map(([name, { component, options }]) => (
        <Stack.Screen
          key={name}
          name={name as keyof RootStackParams}
          component={component as ComponentType}
          options={options}
        />
      ))}
    </Stack.Navigator>
  );
}

function SignedOutNavigator({ isSettingUp }: { isSettingUp: boolean }): ReactElement {
  const { hasAcceptedPrivacyNotice } = useAppSelector(selectSettings);
  return (
    <SignedOutStack.Navigator screenOptions={SCREEN_OPTIONS}>
      {hasAcceptedPrivacyNotice ? (
        <>
          {isSettingUp ? (
            <SignedOutStack.Screen name="StoreSetup" component={StoreSetupScreen} />
          ) : (
            <SignedOutStack.Screen name="SignIn" component={SignInScreen} />
          )}
          <SignedOutStack.Screen name="Privacy" component={PrivacyScreen} />
        </>
      ) : (
        <SignedOutStack.Screen name="FirstLaunch" component={FirstLaunchScreen} />
      )}
    </SignedOutStack.Navigator>
  );
}

export function AppNavigator(): ReactElement {
  const status = useAppSelector(selectAuthStatus);
  return status === 'signedIn' ? <SignedInNavigator /> : <SignedOutNavigator isSettingUp={status === 'settingUp'} />;
}
