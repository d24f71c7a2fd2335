import {
  CommonActions,
  findFocusedRoute,
  getStateFromPath,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { use, useMemo } from 'react';
import { AppMapContext, TABS, type AppMap } from './app-map';
import type { screens } from './registry';
import type { ScreenDefinition } from './screen';

type Screens = typeof screens;
type ScreenName = keyof Screens;

type ParamsOf<Name extends ScreenName> =
  Screens[Name] extends ScreenDefinition<infer Params> ? Params : never;

type Open = <Name extends ScreenName>(
  name: Name,
  ...params: object extends ParamsOf<Name> ? [params?: ParamsOf<Name>] : [params: ParamsOf<Name>]
) => void;

interface Nav {
  go: Open;
  /** Takes the place of this screen, so that Back skips it. */
  replace: Open;
  back: () => void;
  /** Changes this screen's own props, and so its address. */
  setParams: (params: Record<string, string | undefined>) => void;
  /** Opens an app path, such as `/payslips/<id>`. False when this account has no such screen. */
  openLink: (path: string) => boolean;
}

export function useAppMap(): AppMap {
  return use(AppMapContext) as AppMap;
}

export function useNav(): Nav {
  const navigation = useNavigation();
  const { tabs, links } = useAppMap();
  return useMemo(() => {
    const opener =
      (onStack: typeof StackActions.push | typeof StackActions.replace) =>
      (screen: string, params?: unknown): void =>
        navigation.dispatch(
          tabs.some((tab) => tab.screen === screen)
            ? CommonActions.navigate(TABS, { screen, params }, { pop: true })
            : onStack(screen, params as object),
        );
    const go = opener(StackActions.push);
    return {
      go,
      replace: opener(StackActions.replace),
      back: () => navigation.goBack(),
      setParams: (params) => navigation.dispatch(CommonActions.setParams(params)),
      openLink(path) {
        const state = getStateFromPath(`/app${path}`, links);
        const route = state && findFocusedRoute(state);
        if (route) go(route.name, route.params);
        return !!route;
      },
    };
  }, [navigation, tabs, links]);
}
