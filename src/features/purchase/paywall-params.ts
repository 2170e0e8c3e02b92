export type PremiumFeature =
  | 'figures'
  | 'filters'
  | 'timeline'
  | 'notes'
  | 'studySets'
  | 'teaching'
  | 'export'
  | 'translations'
  | 'kinship'
  | 'genealogy';

export interface PaywallParams {
  /** The feature that the user tried to use. It selects the Paywall's headline. */
  feature: PremiumFeature;
  /** The locked figure that the user tried to open. */
  figureId?: string;
}
