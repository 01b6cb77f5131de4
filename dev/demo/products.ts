import type { Cents, Product } from "@domain";
import { range } from "es-toolkit";
import type { GeneratorContext } from "./context";
import { getCyclicItem } from "./random";

const CATALOG: [sku: string, name: string, unit: string, unitPrice: Cents][] = [
  ["COF-106", "Espresso beans, 6 × 1 kg", "case", 100_00],
  ["DRK-240", "Oat drink, 24 × 1 l", "case", 50_00],
  ["COF-112", "Filter roast, 12 × 500 g", "case", 92_40],
  ["COF-120", "Decaf beans, 6 × 500 g", "case", 58_50],
  ["COF-131", "Coffee capsules, 200", "box", 64_00],
  ["COF-140", "Cold brew, 12 × 250 ml", "tray", 27_60],
  ["TEA-101", "Breakfast tea, 500 bags", "box", 31_25],
  ["TEA-104", "Earl Grey, 250 bags", "box", 21_05],
  ["TEA-110", "Jasmine green tea, 1 kg", "bag", 38_00],
  ["TEA-122", "Chai concentrate, 6 × 1 l", "case", 44_70],
  ["DRK-210", "Sparkling water, 24 × 330 ml", "tray", 14_40],
  ["DRK-212", "Still water, 24 × 500 ml", "tray", 11_90],
  ["DRK-221", "Cloudy lemonade, 24 × 330 ml", "tray", 26_40],
  ["DRK-224", "Ginger beer, 24 × 330 ml", "tray", 28_80],
  ["DRK-230", "Orange juice, 12 × 1 l", "case", 33_00],
  ["DRK-232", "Pressed apple juice, 12 × 750 ml", "case", 35_40],
  ["DRK-242", "Almond drink, 12 × 1 l", "case", 29_50],
  ["SNK-301", "Sea salt chips, 36 × 40 g", "box", 23_40],
  ["SNK-305", "Smoked almonds, 24 × 60 g", "box", 39_60],
  ["SNK-312", "Oat and honey bars, 48", "box", 36_00],
  ["SNK-320", "Dark chocolate 70%, 20 × 90 g", "box", 42_00],
  ["SNK-322", "Milk chocolate, 20 × 90 g", "box", 38_00],
  ["SNK-330", "Butter shortbread, 18 × 150 g", "box", 34_20],
  ["SNK-341", "Rye crackers, 12 × 200 g", "box", 19_80],
  ["PAN-401", "Extra virgin olive oil, 12 × 500 ml", "case", 89_00],
  ["PAN-404", "Balsamic vinegar, 12 × 250 ml", "case", 47_40],
  ["PAN-410", "Spaghetti, 24 × 500 g", "case", 30_00],
  ["PAN-415", "Basmati rice, 10 kg", "sack", 27_50],
  ["PAN-420", "Chopped tomatoes, 24 × 400 g", "tray", 20_40],
  ["PAN-424", "Chickpeas, 24 × 400 g", "tray", 18_00],
  ["PAN-431", "Wildflower honey, 12 × 340 g", "case", 61_20],
  ["PAN-433", "Raspberry jam, 12 × 320 g", "case", 37_80],
  ["PAN-440", "Maple granola, 8 × 500 g", "case", 32_80],
  ["PAN-450", "Cane sugar sticks, 1,000", "box", 12_99],
  ["SYR-501", "Vanilla syrup, 6 × 750 ml", "case", 41_10],
  ["SYR-502", "Caramel syrup, 6 × 750 ml", "case", 41_10],
  ["SYR-509", "Pumpkin spice syrup, 6 × 750 ml", "case", 43_50],
  ["SUP-601", "Paper cups 12 oz, 1,000", "carton", 74_00],
  ["SUP-603", "Cup lids, 1,000", "carton", 36_50],
  ["SUP-620", "Countertop coffee grinder", "piece", 265_00],
];
const ARCHIVED_SKU = "SYR-509";

/** Beyond the length of the catalog, its entries repeat as numbered variants. */
export function generateProducts({ productCount, random }: GeneratorContext): Product[] {
  return range(productCount).map((index) => {
    const [sku, name, unit, unitPrice] = getCyclicItem(CATALOG, index);
    const variant = Math.floor(index / CATALOG.length);
    return {
      id: random.nextId(),
      sku: variant === 0 ? sku : `${sku}-${variant}`,
      name: variant === 0 ? name : `${name}, no. ${variant}`,
      unit,
      unit_price: unitPrice,
      active: sku !== ARCHIVED_SKU || variant > 0,
    };
  });
}
