export default {
  title: 'Track an order',
  intro: 'Enter the order number and the mobile number it was placed with. No sign-in needed.',
  number: 'Order number',
  phone: 'Mobile number',
  submit: 'Track the order',
  notFoundText:
    'Check both numbers. After five wrong tries, tracking pauses for ten minutes. If the order has a mistyped number, correct it on the device that placed it, or call the shop.',
  another: 'Track another order',
  open: 'Open the order',
  signIn: 'Get a code and open it',
  canNow: 'With a code that we text to {{phone}}, you can:',
  can: {
    pay: 'Pay for it and send the proof',
    late_proof: 'Send the proof of a transfer that you already made',
    change: 'Change it',
    cancel: 'Cancel it',
    return: 'Return or exchange pieces',
    withdraw_return: 'Withdraw the return request',
  },
  nothingToDo:
    'It cannot be changed, cancelled or returned from the app now. A code that we text to {{phone}} opens its payments and its receipt.',
  otherAccount:
    'This order belongs to an account with another number, or to a deleted one, so a code to this number will not open it. Ask whoever placed it, or call the shop.',
} as const;
