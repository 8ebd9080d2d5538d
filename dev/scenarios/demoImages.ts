/** Rendered growth stages of each demo plant, the earliest first. */
export const DEMO_IMAGES = {
  aeonium: [require('./images/aeonium-zwartkop-1.jpg'), require('./images/aeonium-zwartkop-2.jpg')],
  agave: [
    require('./images/agave-titanota-1.jpg'),
    require('./images/agave-titanota-2.jpg'),
    require('./images/agave-titanota-3.jpg'),
  ],
  astrophytum: [
    require('./images/astrophytum-asterias-1.jpg'),
    require('./images/astrophytum-asterias-2.jpg'),
  ],
  echeveria: [
    require('./images/echeveria-lola-1.jpg'),
    require('./images/echeveria-lola-2.jpg'),
    require('./images/echeveria-lola-3.jpg'),
    require('./images/echeveria-lola-4.jpg'),
    require('./images/echeveria-lola-5.jpg'),
    require('./images/echeveria-lola-6.jpg'),
  ],
  haworthiopsis: [
    require('./images/haworthiopsis-fasciata-1.jpg'),
    require('./images/haworthiopsis-fasciata-2.jpg'),
    require('./images/haworthiopsis-fasciata-3.jpg'),
  ],
  lithops: [require('./images/lithops-lesliei-1.jpg'), require('./images/lithops-lesliei-2.jpg')],
  mammillaria: [
    require('./images/mammillaria-hahniana-1.jpg'),
    require('./images/mammillaria-hahniana-2.jpg'),
    require('./images/mammillaria-hahniana-3.jpg'),
  ],
  pachyphytum: [
    require('./images/pachyphytum-oviferum-1.jpg'),
    require('./images/pachyphytum-oviferum-2.jpg'),
  ],
} satisfies Record<string, number[]>;
