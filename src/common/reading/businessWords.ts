import { oneEditApart, toPlainWords } from './text';

// Kinds of business, never the names of any.
const TRADES =
  `RESTAURANT RESTAURANTS RESTORAN RISTORANTE CAFE COFFEE GRILL GRILLE BAR PUB TAVERN DINER BISTRO
  KITCHEN CUISINE PIZZA PIZZERIA BAKERY DELI BBQ BUFFET STEAKHOUSE BREWING BREWERY CANTINA TAQUERIA
  HOUSE FOOD FOODS MARKET MART SUPERMARKET GROCERY PHARMACY STORE STORES SHOP HARDWARE LUMBER SUPPLY
  SUPPLIES TOOLS RENTAL RENTALS PARTS PAINT PAINTS EQUIPMENT MATERIALS STATIONERY WASH STATION
  WHOLESALE TRADING ENTERPRISE ENTERPRISES COMPANY CO INC LLC LTD CORP CORPORATION INCORPORATED LIMITED LLP LP
  CONCRETE GRAVEL STONE AGGREGATES QUARRY ASPHALT STEEL GLASS WATERWORKS FASTENERS INDUSTRIES PRODUCTS
  DISTRIBUTORS DISTRIBUTING DISTRIBUTION MANUFACTURING MFG SERVICES SYSTEMS REPAIR HAULING TRUCKING DISPOSAL SOLUTIONS GROUP SONS WORKS
  ASSOCIATES PARTNERS LABORATORIES LABORATORY LABS INSTITUTE UNIVERSITY INTERNATIONAL TECHNOLOGIES STUDIO PLLC`.split(
    /\s+/,
  );
const DESCRIPTIONS =
  `AND FAMILY SEAFOOD FISH STEAK SUSHI CHICKEN BURGER BURGERS LOUNGE MEXICAN ITALIAN
  CHINESE JAPANESE KOREAN THAI INDIAN GREEK AMERICAN ASIAN VIETNAMESE BRAZILIAN FRENCH MEDITERRANEAN FUSION DINING CATERING CAR AUTO DETAIL
  BUILDING CONSTRUCTION ROOFING INDUSTRIAL CONTRACTORS CONSULTANTS ENGINEERS ARCHITECTS RESEARCH DESIGN
  ADVERTISING CONSULTING ENGINEERING MARKETING PAINTING PAVING PRINTING MEDIA
  PLUMBING HEATING ELECTRIC ELECTRICAL GENERAL HOME GARDEN CENTER CENTRE SDN BHD`.split(/\s+/);
const COMMON_WORDS = [...TRADES, ...DESCRIPTIONS];
const LONG_WORDS = COMMON_WORDS.filter((word) => word.length >= 7);

/** Forms that mark the registered seller, which a tax invoice must name. */
export const LEGAL_FORM = /\b(?:SDN\.? ?BHD|BHD|S\/B|SB\b|PTE\.? ?LTD|PTY\.? ?LTD|PLT|GMBH)\b\.?/i;

export function hasLegalForm(name: string): boolean {
  // After a count, `PLT` is a pallet.
  return LEGAL_FORM.test(name) && !/\d ?(?:PLT|SB)\b/i.test(name);
}

export function endsInTrade(name: string): boolean {
  const words = toPlainWords(name).split(' ');
  return words.length > 1 && TRADES.includes(words.pop() ?? '');
}

/** `Roofing Supply`: the second line of a name, not a name. */
export function isOnlyTrade(name: string): boolean {
  return toPlainWords(name)
    .split(' ')
    .every((word) => COMMON_WORDS.includes(word));
}

/** Mends `HARB0R`, `Mi11` and `EQUIPNENT`, and leaves `A1` and `7-Eleven` alone. */
export function respelled(word: string): string {
  if (/^E[I1]$/.test(word)) return 'El';
  if (!/^[A-Za-z]{2}[A-Za-z01']*$|^[A-Za-z][01]+[A-Za-z']{2,}$/.test(word)) return word;
  const isLower = /[a-z]/.test(word) && !/^[A-Z]{2,}l[A-Z]+$/.test(word);
  const letters = word.replace(/0/g, isLower ? 'o' : 'O').replace(/[1l]/g, isLower ? 'l' : 'I');
  const upper = letters.toUpperCase();
  const meant = LONG_WORDS.find(
    (it) => it.length === upper.length && it.endsWith(upper.slice(-1)) && oneEditApart(it, upper),
  );
  if (!meant || COMMON_WORDS.includes(upper)) return letters;
  return isLower ? meant.slice(0, 1) + meant.slice(1).toLowerCase() : meant;
}

const RUN_ON_TRADE = new RegExp(
  `([A-Z]{3})(${TRADES.filter((word) => word.length > 4).join('|')})((?:CO|CORP|INC|LLC)\\.?)$`,
);

/** `ACMESTEELCO` and `AcmeSteelSupply` in three words. Engines drop spaces. */
export function withTradeApart(name: string): string {
  const parted = name.replace(/([a-z]{3})(?=[A-Z])/g, '$1 ');
  return !name.includes(' ') && endsInTrade(parted)
    ? parted
    : name.replace(RUN_ON_TRADE, '$1 $2 $3');
}
