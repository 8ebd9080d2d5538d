// Printed labels contain these values, so they can never change.
export const LINK_PREFIX = 'areole://';
export const PLANT_LINK_PATH = 'plant';
