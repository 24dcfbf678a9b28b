import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ResultsScreen } from '../search/ResultsScreen';
import { SearchScreen } from '../search/SearchScreen';

const Stack = createNativeStackNavigator();

/** Results stays inside the tab, so it is still there after a recipe is opened in Mix. */
export function SearchNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SearchForm" component={SearchScreen} />
      <Stack.Screen name="Results" component={ResultsScreen} />
    </Stack.Navigator>
  );
}
