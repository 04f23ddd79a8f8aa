import type { LinkingOptions } from '@react-navigation/native';

import { isDate } from '../domain/lib/dates';
import type { Routes } from '../screens/routes';

const PATHS: Partial<Record<keyof Routes, string>> = {
  Foods: '/foods',
  Nutrients: '/nutrients',
  Limits: '/limits',
  Plan: '/plan',
  Calendar: '/calendar',
  Data: '/data',
};

/**
 * The browser's addresses. Each opens on top of the Day view. The picker and the editors have none of their
 * own, so nothing that the user typed reaches the address bar or the browser's history.
 */
export const addresses: LinkingOptions<Routes> = {
  prefixes: [],

  getStateFromPath(address) {
    const path = address.replace(/[?#].*/, '').replace(/\/$/, '');
    const date = path.replace('/day/', '');
    const day = { name: 'Day', params: isDate(date) ? { date } : undefined };
    const screen = Object.entries(PATHS).find(([, known]) => known === path)?.[0];
    return { routes: screen ? [day, { name: screen }] : [day] };
  },

  getPathFromState({ routes }) {
    const paths = routes.map(({ name, params }) => {
      if (name !== 'Day') return PATHS[name as keyof Routes];
      const date = (params as Routes['Day'])?.date;
      return date ? `/day/${date}` : '/';
    });
    return paths.filter(Boolean).at(-1) ?? '/';
  },
};
