/** The plain colours, of which every other is a shade. */
export const COLOUR_FAMILIES = [
  'white',
  'beige',
  'grey',
  'black',
  'brown',
  'gold',
  'yellow',
  'orange',
  'red',
  'pink',
  'purple',
  'blue',
  'green',
] as const;
export type ColourFamily = (typeof COLOUR_FAMILIES)[number];

/**
 * Each row is a colour as cloth or wood shows it, then its Arabic names and its English ones, the
 * usual name first. A family opens with its plain colour. Spellings that `spellingKey` folds, the
 * article and feminine endings need no entry.
 */
export const COLOUR_ROWS: Record<ColourFamily, [hex: string, ar: string, en: string][]> = {
  white: [
    ['#F4F2ED', 'أبيض,بيضاء,وايت,ثلجي,ناصع', 'White,Snow'],
    ['#EFEADD', 'أوف وايت,هاف وايت,أوف ويت,أبيض مطفي,حليبي,طباشيري', 'Off-white,Milk,Chalk'],
    ['#EFE4CB', 'عاجي,عاج,أيفوري,إيفري', 'Ivory'],
    ['#F1E3C0', 'كريمي,كريم,قشدي,فانيليا', 'Cream,Vanilla'],
    ['#F0E6D2', 'سكري', 'Ecru'],
    ['#EAE4DC', 'لؤلؤي,لولي,صدفي', 'Pearl'],
  ],
  beige: [
    ['#CDB899', 'بيج', 'Beige'],
    ['#D3BC8D', 'رملي,صحراوي,قمحي,حنطي', 'Sand,Wheat'],
    ['#E3CFAA', 'شامبين,شامبانيا,شمباني', 'Champagne'],
    ['#D8B59C', 'نود,لحمي', 'Nude'],
    ['#A39382', 'ترابي,توب,جريج,فيزون,بيج رمادي', 'Taupe,Greige,Mink'],
    ['#A69A6C', 'كاكي,خاكي', 'Khaki'],
    ['#C4B2A0', 'كشميري', 'Oatmeal'],
  ],
  grey: [
    ['#8B8D90', 'رمادي,جراي,غراي,جري,سكني', 'Grey,Gray'],
    ['#74787D', 'رصاصي', 'Lead grey,Slate'],
    ['#BFC2C6', 'فضي,فضة,سيلفر,سلفر,كروم,نيكل,ستانلس', 'Silver,Chrome,Nickel,Steel'],
    ['#3E4145', 'فحمي,فيراني,فراني,أنتراسيت,جرافيت', 'Charcoal,Anthracite,Graphite'],
    ['#9C9A94', 'إسمنتي,حجري,دخاني,خرساني', 'Stone,Concrete,Smoke'],
  ],
  black: [['#1B1B1D', 'أسود,سوداء,بلاك,أبنوسي', 'Black,Ebony']],
  brown: [
    ['#74492B', 'بني,براون', 'Brown'],
    ['#B9823C', 'عسلي,عنبري', 'Honey,Amber'],
    ['#B5864F', 'جملي,كاميل', 'Camel,Tan'],
    ['#A2602F', 'هافان,كراميل,كونياك,قرفة', 'Caramel,Cognac,Havana,Cinnamon'],
    ['#A08164', 'كافيه,نسكافيه,كابتشينو,لاتيه', 'Latte,Cappuccino,Cafe'],
    ['#7B5E4B', 'موكا,قهوة,قهوائي,كوفي', 'Mocha,Coffee'],
    [
      '#472B1E',
      'شوكولا,شوكولاتة,شوكولاتي,شيكولاتة,بني محروق,ونجي,فينجي',
      'Chocolate,Wenge,Espresso',
    ],
    ['#62412A', 'جوزي,جوز', 'Walnut'],
    ['#8A5A36', 'بندقي,كستنائي', 'Hazel,Chestnut'],
    ['#5E2A1E', 'ماهوجني,ماهوغاني,موجنة', 'Mahogany'],
    ['#BC9560', 'بلوطي,بلوط,سنديان,أرو', 'Oak'],
    ['#D2AC7C', 'زان,صنوبر', 'Beech,Pine'],
    ['#A9794A', 'خشبي,خشب', 'Wood,Wooden'],
  ],
  gold: [
    ['#C9A13F', 'ذهبي,دهبي,ذهب,مذهب,جولد,غولد', 'Gold,Golden'],
    ['#B26E3C', 'نحاسي,نحاس', 'Copper,Brass'],
    ['#8A6A3B', 'برونزي,برونز,أوكسيديه', 'Bronze'],
    ['#C58F7E', 'روز جولد,ذهبي وردي', 'Rose gold'],
  ],
  yellow: [
    ['#E3BE3C', 'أصفر,صفراء,كناري', 'Yellow'],
    ['#C6962A', 'خردلي,خردل,مستردة,مسطردة,ماسترد,كموني', 'Mustard,Ochre'],
    ['#E4DC5E', 'ليموني', 'Lemon'],
  ],
  orange: [
    ['#D9772F', 'برتقالي,أورانج,أورنج,برتقاني', 'Orange'],
    ['#A9502F', 'طوبي,قرميدي,تيراكوتا,فخاري,صدئي,بصلي', 'Terracotta,Brick,Rust'],
    ['#EDAE80', 'مشمشي,خوخي', 'Apricot,Peach'],
    ['#E0765F', 'مرجاني,كورال,بطيخي', 'Coral'],
  ],
  red: [
    ['#9E2429', 'أحمر,حمراء,قرمزي,ياقوتي', 'Red,Crimson,Ruby'],
    ['#67192A', 'خمري,نبيتي,نبيذي,عنابي,بوردو,برغندي,مارون,عودي', 'Burgundy,Wine,Maroon'],
    ['#8C1F3B', 'كرزي,توتي,رماني', 'Cherry,Berry'],
  ],
  pink: [
    ['#DDA0AC', 'زهري,زهر,بمبي,بينك,بنك', 'Pink,Blush'],
    ['#D4838F', 'وردي,روز', 'Rose'],
    ['#B98585', 'كشمير', 'Dusty pink'],
    ['#E79A85', 'سيمون,سلموني,سومو', 'Salmon'],
    ['#BE2F72', 'فوشيا,فوشي', 'Fuchsia,Magenta'],
  ],
  purple: [
    ['#664480', 'بنفسجي,أرجواني,نهدي', 'Purple,Violet'],
    ['#96709F', 'موف', 'Mauve'],
    ['#B7A3CF', 'ليلكي,ليلك,لافندر', 'Lilac,Lavender'],
    ['#4A2545', 'باذنجاني,برقوقي', 'Aubergine,Plum'],
  ],
  blue: [
    ['#31588A', 'أزرق,زرقاء,بلو', 'Blue'],
    ['#1D2B4C', 'كحلي,نيفي,أزرق بحري,أزرق داكن', 'Navy'],
    ['#2B3F8C', 'نيلي,أزرق ملكي', 'Indigo,Royal blue'],
    ['#94BEDC', 'سماوي,لبني,بيبي بلو', 'Sky blue,Baby blue'],
    ['#2F9C9C', 'تركوازي,تركواز,تركويز,فيروزي,تيفاني', 'Turquoise,Aqua,Cyan,Tiffany'],
    ['#1C5560', 'بترولي,جنزاري,تيل', 'Teal,Petrol'],
  ],
  green: [
    ['#2F6248', 'أخضر,خضراء,جرين,غرين', 'Green'],
    ['#676B39', 'زيتي,زيتوني,جيشي', 'Olive'],
    ['#14694E', 'زمردي', 'Emerald'],
    ['#A9C084', 'فستقي,فسدقي,بستاج,تفاحي', 'Pistachio,Lime'],
    ['#A3CFB9', 'نعناعي,مينت,منت', 'Mint'],
    ['#5F8A45', 'عشبي,حشيشي', 'Grass green,Moss'],
    ['#93A088', 'ميرمية,مريمي', 'Sage'],
  ],
};

export const TONE_WORDS = {
  light: ['فاتح', 'باهت', 'هادئ', 'باستيل', 'لايت', 'light', 'pale', 'pastel'],
  dark: ['غامق', 'داكن', 'قاتم', 'غميق', 'دارك', 'dark', 'deep'],
};
