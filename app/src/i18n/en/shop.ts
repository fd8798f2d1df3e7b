export default {
  days: {
    sameDay: 'the same day',
    within_one: 'within a day',
    within_other: 'within {{count}} days',
    range_one: '{{from}} to {{count}} day',
    range_other: '{{from}} to {{count}} days',
    atLeast_one: 'a day or more',
    atLeast_other: '{{count}} days or more',
  },
  promise: {
    delivery: 'Home delivery',
    deliveryTo: 'Delivery to {{place}}',
    choose: 'Choose your governorate for the fee and the days',
    where: 'Where do we deliver?',
    free: 'Free',
    pickup: 'Free pickup at a showroom',
    returns: 'Return or exchange within 7 days',
  },
  whatsapp: {
    ask: 'Ask on WhatsApp',
    hello: 'Hello, I have a question.',
    product: 'Hello, I have a question about {{product}}\n{{link}}',
    order: 'Hello, I have a question about order {{orderNumber}}',
  },
  terms: {
    link: 'Terms of return and privacy',
    own: 'From {{shop}}',
    paying: {
      title: 'Paying and cancelling',
      text: 'We hold your pieces for 48 hours while you transfer the amount, and a member of staff checks each transfer. Delivery days count from that check. Until we start preparing the order you can change or cancel it, and we refund what you paid.',
    },
    returns: {
      title: 'Returns and exchanges',
      text: 'Ask from the order’s page within 7 days of receiving it, for all of it or a part. Once the shop has approved and received the pieces, it refunds or exchanges them.',
    },
    privacy: {
      title: 'Privacy',
      text: 'An order keeps your name, phone, address and payment proofs. We never ask for a card or a wallet’s PIN. You can delete your account from the Account page; its orders stay in the shop’s books.',
    },
  },
  settings: {
    title: 'Shop settings',
    notSet: 'Not set yet',
    name: {
      title: 'The shop’s name',
      hint: 'Shown on receipts and pay links.',
    },
    line: {
      title: 'Management line',
      hint: 'The number that buyers call with one tap.',
    },
    whatsapp: {
      title: 'WhatsApp',
      hint: 'Buyers write to it from a product or an order. Start a foreign number with +.',
    },
    returns: {
      title: 'Return terms',
      hint: 'Buyers always have 7 days to ask. Add who collects, in what condition, and when you refund.',
    },
    privacy: {
      title: 'Privacy terms',
      hint: 'Say who sees a buyer’s details, and what you use them for.',
    },
    fields: {
      nameAr: 'Name in Arabic',
      nameEn: 'Name in English',
      managementPhone: 'Phone number',
      whatsappPhone: 'WhatsApp number',
      returnTermsAr: 'Return terms in Arabic',
      returnTermsEn: 'Return terms in English',
      privacyTermsAr: 'Privacy terms in Arabic',
      privacyTermsEn: 'Privacy terms in English',
    },
    preview: 'See the terms as buyers do',
    minDays: 'Fewest days',
    maxDays: 'Most days',
    daysHint: 'From confirmed payment to the buyer’s door.',
  },
} as const;
