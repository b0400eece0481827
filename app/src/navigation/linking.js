import {ROUTES, TABS} from './routes';

const pathsOf = routes =>
  Object.fromEntries(
    routes.filter(({screen}) => screen).map(({name, path}) => [name, path]),
  );

/** One path a screen, for the phones' deep links and the web preview alike. */
export const linking = {
  prefixes: ['fragranceshop://'],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: {Tabs: {screens: pathsOf(TABS)}, ...pathsOf(ROUTES)},
  },
};
