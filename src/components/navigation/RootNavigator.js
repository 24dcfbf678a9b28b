import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../hooks/useTheme';
import { SheetProvider } from '../common/SheetProvider';
import { CustomColorScreen } from '../lists/CustomColorScreen';
import { KitRecipeScreen } from '../mix/KitRecipeScreen';
import { PaintDetailScreen } from '../paintDetail/PaintDetailScreen';
import { UserPaintFormScreen } from '../paintDetail/UserPaintFormScreen';
import { PaywallScreen } from '../paywall/PaywallScreen';
import { PaintPickerProvider } from '../picker/PaintPickerProvider';
import { PaintPickerScreen } from '../picker/PaintPickerScreen';
import { SamplerScreen } from '../sampler/SamplerScreen';
import { ScannerScreen } from '../scanner/ScannerScreen';
import { StandardPickerScreen } from '../search/StandardPickerScreen';
import { BackupImportScreen } from '../settings/BackupImportScreen';
import { CreditsScreen } from '../settings/CreditsScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

export function RootNavigator() {
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );

  // Modals slide up inside this stack. A native modal would cover the toasts and sheets.
  const modalOptions = {
    animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
    animationDuration: 300,
    gestureEnabled: false,
  };

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <PaintPickerProvider>
        <SheetProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="PaintDetail" component={PaintDetailScreen} />
            <Stack.Screen name="CustomColor" component={CustomColorScreen} />
            <Stack.Screen name="Credits" component={CreditsScreen} />
            <Stack.Group screenOptions={modalOptions}>
              <Stack.Screen name="PaintPicker" component={PaintPickerScreen} />
              <Stack.Screen
                name="StandardPicker"
                component={StandardPickerScreen}
              />
              <Stack.Screen
                name="UserPaintForm"
                component={UserPaintFormScreen}
              />
              <Stack.Screen name="KitRecipe" component={KitRecipeScreen} />
              <Stack.Screen name="Scanner" component={ScannerScreen} />
              <Stack.Screen name="Sampler" component={SamplerScreen} />
              <Stack.Screen
                name="BackupImport"
                component={BackupImportScreen}
              />
              <Stack.Screen name="Paywall" component={PaywallScreen} />
            </Stack.Group>
          </Stack.Navigator>
        </SheetProvider>
      </PaintPickerProvider>
    </NavigationContainer>
  );
}
