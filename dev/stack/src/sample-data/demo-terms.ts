import { addDays, getEndOfLocalDay } from '@tramo/domain';
import { USDC, XLM } from '../dev-keys.ts';
import type { TermsOptions } from '../scenarios.ts';

type DemoMilestone = [title: string, amount: string, dueInDays: number, deliverables: string];

/** `dueInDays` counts from today, when the demo history ends. */
function buildTerms(title: string, milestones: DemoMilestone[], overrides: TermsOptions = {}): TermsOptions {
  return {
    title,
    assetId: USDC,
    milestones: milestones.map(([milestoneTitle, amount, dueInDays, deliverables]) => ({
      title: milestoneTitle,
      amount,
      deliverables,
      deadline: getEndOfLocalDay(addDays(Date.now(), dueInDays)).toISOString(),
    })),
    ...overrides,
  };
}

export const DEMO_TERMS = {
  completed: buildTerms('Opening night photos', [
    ['Photo shoot', '180', -8, 'Three hours on site and a gallery of proofs.'],
    ['Edited set', '220', -2, 'Forty edited photos in print and web sizes.'],
  ]),
  overdueReview: buildTerms(
    'Menu translation',
    [['Spanish menu', '600', -6, 'The food and drinks menus in Mexican Spanish.']],
    { assetId: XLM, autoRelease: false, reviewDays: 2 },
  ),
  inReview: buildTerms('Café brand identity', [
    ['Three concepts', '300', -3, 'Three logo directions with a mood board for each.'],
    [
      'Logo and colors',
      '500',
      7,
      'Final logo in light and dark, a five-color palette and a one-page usage guide.',
    ],
    ['Menu and signage', '400', 28, 'A print-ready menu and the storefront sign.'],
  ]),
  disputed: buildTerms('Takeaway packaging', [
    ['Cup sleeves', '350', 3, 'Print-ready sleeves for 8, 12 and 16 oz cups, in light and dark.'],
    ['Bags and boxes', '250', 21, 'Artwork for one paper bag and two pastry boxes.'],
  ]),
  accepted: buildTerms(
    'Oak counter and shelves',
    [
      ['Materials', '250', 14, 'Kiln-dried oak and fittings, with photos of the receipts.'],
      ['Build and install', '600', 35, 'A 3 m counter and four shelves, oiled and installed.'],
    ],
    { role: 'provider' },
  ),
  funding: buildTerms('Bakery website', [
    ['One-page site', '450', 20, 'A page with the menu, hours and a map.'],
  ]),
  draft: buildTerms('Window lettering', [['Lettering', '160', 18, 'Opening hours painted on both windows.']]),
  cancelled: buildTerms('Loyalty cards', [['Card design', '90', 10, 'Front and back of a ten-stamp card.']]),
};
