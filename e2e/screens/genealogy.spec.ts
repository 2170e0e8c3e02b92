import { expect, test } from '@playwright/test';

import { openAppAsScholar } from '../support/account';
import { captureScreen } from '../support/capture-screen';
import {
  jumpToSection,
  openGenealogyComparison,
  refundWhileOpen,
  scrollToText,
} from '../support/kinship';
import { getVisibleText } from '../support/navigation';

test('screens: genealogy comparison', async ({ page }) => {
  const { token } = await openAppAsScholar(page);
  await openGenealogyComparison(page);
  await captureScreen(page, 'genealogy-start');

  await jumpToSection(page, 'They agree');
  await captureScreen(page, 'genealogy-agree');
  await scrollToText(page, 'Rahab');
  await captureScreen(page, 'genealogy-women');

  await jumpToSection(page, 'They part');
  await captureScreen(page, 'genealogy-part');
  await scrollToText(page, 'Joash');
  await captureScreen(page, 'genealogy-omitted-kings');

  await jumpToSection(page, 'Two shared names');
  await captureScreen(page, 'genealogy-disputed');

  await jumpToSection(page, 'They meet');
  await captureScreen(page, 'genealogy-meet');

  await refundWhileOpen(page, token);
  await expect(getVisibleText(page, 'Unlock Scholar')).toBeVisible();
  await captureScreen(page, 'genealogy-locked');
});
