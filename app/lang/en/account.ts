export const account = {
  tabs: {
    Checkout: 'Checkout',
    Members: 'Members',
    Products: 'Products',
    Marketing: 'Marketing',
    Reports: 'Reports',
    More: 'More',
  },
  roles: {
    owner: 'Owner',
  },
  editions: {
    standard: 'Standard edition',
    industry: 'Industry edition',
  },
  industries: {
    retail: {
      name: 'Retail',
      features: 'Barcode checkout',
    },
    convenience: {
      name: 'Convenience',
      features: 'Continuous scanning',
    },
    restaurant: {
      name: 'Restaurant',
      features: 'Table orders',
    },
    salon: {
      name: 'Salon',
      features: 'Visit cards, stylists',
    },
    produce: {
      name: 'Produce',
      features: 'Selling by weight',
    },
    auto: {
      name: 'Auto care',
      features: 'Plates, technicians',
    },
  },
  privacy: {
    title: 'Privacy notice',
    welcome: 'Welcome',
    introduction: 'Before you start, here is what Kaizhang uses and why.',
    accept: 'Agree and continue',
    decline: 'Do not agree',
    declinedTitle: 'Kaizhang needs your agreement',
    declinedMessage:
      'Signing in and keeping your store’s records need this information. Nothing has been sent, and you can simply close the app.',
    readAgain: 'Read it again',
    sections: {
      account: {
        title: 'Your mobile number',
        text: 'Used to send your sign-in code and to identify you to your store. Your network address is used to limit code requests.',
      },
      storeData: {
        title: 'Your store’s records',
        text: 'Products, orders and reports are kept on our server for your staff. This phone keeps a copy of the products and checks its connection, so that you can sell offline.',
      },
      members: {
        title: 'Your members’ details',
        text: 'Names, numbers, birthdays and plates that you enter serve your store only. Ask your customer before you add them.',
      },
      permissions: {
        title: 'Camera, photos and Bluetooth',
        text: 'Asked for only when you scan, add a photo or connect a printer or scale. Older Android phones ask for location to find Bluetooth devices; we never read your position.',
      },
      sharing: {
        title: 'Who else receives data',
        text: 'The SMS carrier gets your number, and the payment provider gets the amount and payment code. Scanning uses Google ML Kit on the phone, which may send Google diagnostics but no pictures. There are no ads.',
      },
      rights: {
        title: 'You stay in control',
        text: 'Under More, an owner can export the store’s data and anyone can delete their account. A member’s details can be erased on their page.',
      },
    },
  },
  signIn: {
    slogan: 'Checkout, members and marketing on one phone',
    phone: 'Mobile number',
    phonePlaceholder: '11 digits',
    code: 'Verification code',
    codePlaceholder: '6 digits',
    codeFormat: 'Enter the 6-digit code from the SMS',
    sendCode: 'Get code',
    resendCode: 'Resend',
    resendInSeconds: 'Resend in {{seconds}} s',
    resendInMinutes: 'Resend in {{minutes}} min',
    submit: 'Sign in / Register',
    newNumberHint: 'A new number can open a store once it is verified',
    signedOut: {
      unauthorized: 'You were signed out. Sign in again, or ask the owner whether your account is still active.',
      leftStore: 'You have left the store. Sign in to open or join another.',
      accountDeleted: 'Your account has been deleted.',
    },
  },
  setup: {
    title: 'Open a store',
    subtitle: 'One minute to set up, then start selling',
    name: 'Store name',
    namePlaceholder: 'Printed on your receipts',
    industry: 'Industry',
    industryRequired: 'Choose your industry',
    currency: 'Currency',
    currencyName: 'Renminbi CNY',
    submit: 'Open for business',
    clerkHint: 'Joining as a clerk? Ask the owner to add your number first.',
    backToSignIn: 'Back to sign-in',
  },
  more: {
    industryEdition: '{{industry}} edition',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'You will need an SMS code to sign in again.',
    offlineMessage: 'You cannot sign in again or sell until the connection is back.',
    queuedSales_one:
      '{{count}} sale is not uploaded yet. It stays on this phone and uploads when someone from this store signs in.',
    queuedSales_other:
      '{{count}} sales are not uploaded yet. They stay on this phone and upload when someone from this store signs in.',
  },
};
