/** The id of the one-time purchase in both stores. */
export const PRO_PRODUCT_ID = 'unlimited_plants';
