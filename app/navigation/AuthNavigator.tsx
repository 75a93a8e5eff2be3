import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactNode } from 'react'

import { SignInScreen } from '@/app/auth/SignInScreen'
import { VerifyCodeScreen } from '@/app/auth/VerifyCodeScreen'

import type { AuthStackParams } from './routes'

const Stack = createNativeStackNavigator<AuthStackParams>()

export function AuthNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
    </Stack.Navigator>
  )
}
