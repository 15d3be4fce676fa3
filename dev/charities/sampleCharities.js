const NAMED_CHARITIES = [
  ['GB', 'Clearwater Wells Trust'],
  ['US', 'Waterside Animal Rescue'],
  ['TR', 'İstanbul Çocuk Vakfı'],
  ['TR', 'Işık Derneği'],
  ['GB', 'St Aldwyn’s Children’s Hospice'],
  ['US', 'Books & Breakfast Club'],
  ['CA', 'Société des Écoles du Lac-Brumeux'],
  ['EG', 'جمعية إشراقة الأمل الخيرية'],
  [
    'GB',
    'The Upper and Lower Thistlewick Benevolent Society for the Relief of Retired Lighthouse Keepers, Lifeboat Crews and Their Families',
  ],
];

const ENGLISH_CAUSES = [
  'Food Bank',
  'Literacy Project',
  'Wildlife Trust',
  'Night Shelter',
  'Youth Orchestra',
  'Community Garden',
  'Mountain Rescue',
  'Children’s Fund',
  'Clean Water Fund',
  'Hospice Friends',
  'Refugee Welcome',
  'Animal Sanctuary',
  'River Conservancy',
];
const TURKISH_CAUSES = [
  'Eğitim Vakfı',
  'Çocuk Derneği',
  'Doğa Koruma Derneği',
  'Sağlık Vakfı',
  'Sokak Hayvanları Derneği',
  'Gıda Bankası',
  'Kültür ve Sanat Vakfı',
];
const ARABIC_CAUSES = [
  'لرعاية الأيتام',
  'للتعليم',
  'لسقيا الماء',
  'لحفظ النعمة',
  'للإغاثة والتنمية',
  'لرعاية المسنين',
  'لحماية البيئة',
];
const CAUSES_PER_NAME = 3;

function combineParts(firstParts, secondParts) {
  return firstParts.flatMap(first => secondParts.map(second => first + second));
}

function createEntries({ countries, names, causes }) {
  return names.flatMap((name, nameIndex) =>
    Array.from({ length: CAUSES_PER_NAME }, (_, causeIndex) => {
      const index = nameIndex * CAUSES_PER_NAME + causeIndex;
      return [
        countries[index % countries.length],
        `${name} ${causes[index % causes.length]}`,
      ];
    }),
  );
}

function createCharity([country, name], index) {
  const registrationNo = `000-${String(index + 1).padStart(4, '0')}`;
  const id = `${country}-CSV-${registrationNo}`;
  return { id, name, country, registrationNo, partnerAccountId: id };
}

/** Invented charities, in the shape that GET /charities returns. */
export const SAMPLE_CHARITIES = [
  ...NAMED_CHARITIES,
  ...createEntries({
    countries: ['US', 'GB', 'CA', 'GB', 'US'],
    names: combineParts(
      'Alder Bramble Cinder Fern Heron Juniper Lark Otter Quill Rowan Sorrel Wren'.split(
        ' ',
      ),
      ['mere', 'wick', ' Hollow', ' Bay'],
    ),
    causes: ENGLISH_CAUSES,
  }),
  ...createEntries({
    countries: ['TR'],
    names: combineParts(
      ['Çamlı', 'Güneşli', 'Ilgın', 'İnci', 'Söğüt', 'Şafak'],
      ['koy', 'pınar', 'vadi', 'yaka'],
    ),
    causes: TURKISH_CAUSES,
  }),
  ...createEntries({
    countries: ['SA', 'AE', 'EG', 'QA', 'MA'],
    names: combineParts(
      ['جمعية نسيم', 'مؤسسة قنديل', 'جمعية واحة', 'مؤسسة سنابل', 'جمعية مرفأ'],
      [' الفجر', ' الصباح', ' الوادي', ' الندى', ' الضحى', ' الأفق'],
    ),
    causes: ARABIC_CAUSES,
  }),
].map(createCharity);
