import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSetting } from 'src/hooks/useSetting';
import { ReaderScreen } from 'src/screens/news/ReaderScreen';
import { FirstUnlockMethodScreen } from 'src/screens/onboarding/FirstUnlockMethodScreen';
import { PermissionStepScreen } from 'src/screens/onboarding/PermissionStepScreen';
import { WelcomeScreen } from 'src/screens/onboarding/WelcomeScreen';
import { RewardsScreen } from 'src/screens/rewards/RewardsScreen';
import { ChooseAppsScreen } from 'src/screens/settings/apps/ChooseAppsScreen';
import { FavouritesScreen } from 'src/screens/settings/apps/FavouritesScreen';
import { NewsCategoriesScreen } from 'src/screens/settings/NewsCategoriesScreen';
import { NotificationRulesScreen } from 'src/screens/settings/notifications/NotificationRulesScreen';
import { RuleScreen } from 'src/screens/settings/notifications/RuleScreen';
import { AddPeopleScreen } from 'src/screens/settings/people/AddPeopleScreen';
import { ChooseNumberScreen } from 'src/screens/settings/people/ChooseNumberScreen';
import { PeopleScreen } from 'src/screens/settings/people/PeopleScreen';
import { PersonScreen } from 'src/screens/settings/people/PersonScreen';
import { PermissionsScreen } from 'src/screens/settings/PermissionsScreen';
import { SettingsScreen } from 'src/screens/settings/SettingsScreen';
import { TurnOffScreen } from 'src/screens/settings/TurnOffScreen';
import { UnlockMethodScreen } from 'src/screens/settings/UnlockMethodScreen';
import { WallpaperScreen } from 'src/screens/settings/WallpaperScreen';
import { WeatherScreen } from 'src/screens/settings/WeatherScreen';
import type { MainRoutes } from 'src/types/navigation';

const { Navigator, Screen } = createNativeStackNavigator<MainRoutes>();

export function MainStack() {
  const [onboarded] = useSetting('onboarded');
  return (
    <Navigator
      initialRouteName={onboarded ? 'Settings' : 'Welcome'}
      screenOptions={{ headerShown: false }}
    >
      <Screen name="Welcome" component={WelcomeScreen} />
      <Screen name="PermissionStep" component={PermissionStepScreen} />
      <Screen name="FirstUnlockMethod" component={FirstUnlockMethodScreen} />
      <Screen name="Settings" component={SettingsScreen} />
      <Screen name="Permissions" component={PermissionsScreen} />
      <Screen name="UnlockMethod" component={UnlockMethodScreen} />
      <Screen name="TurnOff" component={TurnOffScreen} />
      <Screen name="People" component={PeopleScreen} />
      <Screen name="AddPeople" component={AddPeopleScreen} />
      <Screen name="Person" component={PersonScreen} />
      <Screen
        name="ChooseNumber"
        component={ChooseNumberScreen}
        options={{ presentation: 'transparentModal', animation: 'fade' }}
      />
      <Screen name="Favourites" component={FavouritesScreen} />
      <Screen name="ChooseApps" component={ChooseAppsScreen} />
      <Screen name="NotificationRules" component={NotificationRulesScreen} />
      <Screen name="Rule" component={RuleScreen} />
      <Screen name="Wallpaper" component={WallpaperScreen} />
      <Screen name="Weather" component={WeatherScreen} />
      <Screen name="NewsCategories" component={NewsCategoriesScreen} />
      <Screen name="Rewards" component={RewardsScreen} />
      <Screen name="Reader" component={ReaderScreen} />
    </Navigator>
  );
}
