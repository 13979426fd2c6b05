import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { ROLES } from '@/domain/roles';
import { en } from '@/locales/en';
import { listScreenVisits, setEnglishLocales } from '@/tests/e2e/support/screenCatalog';

import { createSampleServer, getCurrentRoute, loggedErrors, openRoute, startApp } from './support/app';

/** Lists the strings outside a `Text`. A browser shows them, and a phone does not. */
function listUnwrappedTexts(node, parentType) {
  if (typeof node === 'string') return parentType === 'Text' ? [] : [node];
  return (node.children ?? []).flatMap((child) => listUnwrappedTexts(child, node.type));
}

test.each(ROLES)('every screen that the catalog lists for %s renders without an error', async (userId) => {
  const { company, server } = createSampleServer(setEnglishLocales);
  await startApp(server, userId);
  for (const [name, params] of listScreenVisits(company)[userId]) {
    await openRoute(name, params);
    expect({
      routeName: getCurrentRoute()?.name,
      loggedErrors: loggedErrors.splice(0),
      hasHeading: screen.queryAllByRole('heading').length > 0,
      isRestricted: screen.queryByText(en.common.restrictedTitle) !== null,
      unwrappedTexts: listUnwrappedTexts({ children: [screen.toJSON()].flat() }),
    }).toEqual({
      routeName: params?.screen ?? name,
      loggedErrors: [],
      hasHeading: true,
      isRestricted: false,
      unwrappedTexts: [],
    });
  }
});
