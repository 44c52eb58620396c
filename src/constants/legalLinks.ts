/** The operator's own pages. The stores ask for both beside a subscription's price. */
export const LEGAL_LINKS = {
  terms: process.env.EXPO_PUBLIC_TERMS_URL,
  privacy: process.env.EXPO_PUBLIC_PRIVACY_URL,
}
