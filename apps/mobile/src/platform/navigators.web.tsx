import {
  createNavigatorFactory,
  type NavigationState,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Coverable } from './Coverable.web';

// React Navigation's routers under plain views. Its own views bring headers, `Animated` and a
// measurement of each screen, none of which the app uses, into a browser's first load.

interface Props {
  children: ReactNode;
  tabBar?(props: { state: NavigationState; navigation: unknown }): ReactNode;
}

/** A screen is mounted when it is first shown, and stays for as long as its route does. */
const navigatorOf = (router: typeof StackRouter) =>
  function Navigator({ tabBar, ...options }: Props): ReactNode {
    const { state, descriptors, navigation, render } = useNavigationBuilder(router, options);
    const shown = state.routes[state.index]!.key;
    const [visited, setVisited] = useState([shown]);
    if (!visited.includes(shown)) setVisited([...visited.filter((key) => descriptors[key]), shown]);
    return render(
      <>
        <View style={styles.screens}>
          {state.routes.map(
            ({ key }) =>
              visited.includes(key) && (
                <Coverable key={key} covered={key !== shown} style={StyleSheet.absoluteFill}>
                  {descriptors[key]!.render()}
                </Coverable>
              ),
          )}
        </View>
        {tabBar?.({ state, navigation })}
      </>,
    );
  };

export const createBottomTabNavigator = createNavigatorFactory(navigatorOf(TabRouter as never));
export const createNativeStackNavigator = createNavigatorFactory(navigatorOf(StackRouter));

const styles = StyleSheet.create({ screens: { flex: 1 } });
