import { TRIAL_DAY_COUNT } from '../plan/trial';
import { DAILY_WORD_LIMIT } from '../plan/usage';

const LOCALE = 'en-GB';

function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString(LOCALE)} ${noun}${count === 1 ? '' : 's'}`;
}

export const ENGLISH_STRINGS = {
  locale: LOCALE,
  common: {
    appName: 'Pimdai',
    tagline: 'Thai by sound',
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    done: 'Done',
    retry: 'Try again',
    openSettings: 'Open Settings',
  },
  setup: {
    title: 'Setup',
    headline: 'Type Thai the way\nit sounds',
    next: 'Next',
    path: { label: 'Where to go', settings: 'Settings', keyboards: 'Keyboards' },
    addKeyboard: 'Add the keyboard',
    addKeyboardDetail: 'Open Settings, tap Keyboards and then turn on Pimdai.',
    allowFullAccess: 'Allow full access',
    allowFullAccessDetail:
      'On the same page. It starts your free week, turns on haptics, and shows your word count and learned words in this app.',
    keyboardStatus: { yes: 'Added', no: 'Not added', unknown: 'Not sure' },
    fullAccessStatus: { yes: 'On', no: 'Off', unknown: 'Not sure' },
    keyboardMissing: "Pimdai isn't one of your keyboards yet. Add it in Settings, then come back.",
    statusUnknown: "If both are on in Settings, you're ready.",
    complete: "You're ready. Tap the globe key on any keyboard to switch to Pimdai.",
    openSettingsFailed:
      "Settings didn't open. Open it yourself and go to General, Keyboard, Keyboards.",
    privacy: 'What you type never leaves this device. The keyboard never connects to the internet.',
    terms: `${TRIAL_DAY_COUNT} days with no limit, then ${DAILY_WORD_LIMIT} Thai words a day. One purchase removes the limit.`,
  },
  tryIt: {
    title: 'Try it',
    hint: 'Switch to the Thai-by-sound keyboard with the globe key',
    fieldLabel: 'Practice text',
    placeholder: 'Type, then press space',
    phrasesLabel: 'Type one of these',
    phraseTyped: 'done',
    allTyped: "That's all there is to it. Now spell any word your own way.",
    meanings: { hello: 'Hello', eat: 'Have a meal', delicious: 'So tasty', missYou: 'Miss you' },
  },
  home: {
    title: 'Home',
    trialLabel: 'Free week',
    daysLeft: (count: number): string => (count === 1 ? 'day left' : 'days left'),
    daysAvailable: 'days, no limit',
    trialNotStarted: 'Your free week starts the first time you open the Pimdai keyboard.',
    trialEnds: (endTime: string): string =>
      `No limit until ${endTime}. After that, ${DAILY_WORD_LIMIT} Thai words a day stay free.`,
    freeLabel: 'Free',
    wordsToday: 'words today',
    freeDetail: 'Your Thai words come back at midnight. English is always free.',
    limitReached: `Today's ${DAILY_WORD_LIMIT} free Thai words are used. They come back at midnight.`,
    needsFullAccess: 'Turn on full access to use your free week.',
    outOfDate: 'Full access is off, so this count may be out of date.',
    planLabel: 'Your plan',
    unlocked: 'Unlocked',
    unlockedDetail: 'No daily limit, on all your devices.',
    legacyDetail: 'You bought Pimdai before it was free, so there is no daily limit.',
    thanks: 'Thank you! Type as much Thai as you like.',
    recentPicks: 'Recent picks',
    tryItDetail: 'Practise with a few phrases',
    settingsDetail: 'Colours, spaces, haptics',
    learnedWordsDetail: (count: number): string =>
      count === 0 ? 'None yet' : formatCount(count, 'word'),
    setupStatus: {
      ready: 'Ready',
      notAdded: 'Keyboard not added',
      noFullAccess: 'Full access off',
    },
  },
  unlock: {
    title: 'Unlock',
    headline: 'All the Thai you want.\nPay once.',
    unlockedHeadline: 'Pimdai is unlocked.\nThank you!',
    benefits: {
      noLimit: { title: 'No daily limit', detail: 'Type as much Thai as you like' },
      allDevices: { title: 'All your devices', detail: 'iPhone and iPad on your Apple Account' },
      payOnce: { title: 'No subscription, no ads', detail: 'One purchase and it is yours' },
    },
    priceLabel: 'One-time purchase',
    loadingPrice: 'Loading price…',
    priceUnavailable: 'Price unavailable',
    reloadPrice: 'Reload price',
    buy: 'Buy',
    purchasing: 'Purchasing…',
    restore: 'Restore purchases',
    redeem: 'Redeem code',
    alreadyUnlocked: 'There is nothing more to buy.',
    outcomes: {
      failed: "Purchase didn't complete. Try again.",
      offline: 'Connect to the internet to buy or restore.',
      pending: 'Waiting for approval. Pimdai unlocks as soon as the purchase is approved.',
      nothingToRestore: 'No purchase was found on this Apple Account.',
      notSaved:
        "Your purchase is safe, but it couldn't be saved here. Free up some storage, then tap Restore purchases.",
    },
  },
  settings: {
    title: 'Settings',
    theme: 'Theme',
    themes: { system: 'System', light: 'Light', dark: 'Dark' },
    keyColour: 'Key colour',
    keyColours: {
      grey: 'Classic',
      blue: 'Navy',
      teal: 'Andaman',
      green: 'Jade',
      yellow: 'Mango',
      orange: 'Thai tea',
      pink: 'Lotus',
      purple: 'Orchid',
    },
    haptics: 'Haptics',
    hapticsDetail: 'A light tap on every key',
    hapticsNeedFullAccess: 'Keys only vibrate with full access on',
    autoSpace: 'Spaces between Thai words',
    englishGuess: 'English second guess',
    aboutDetail: 'Version, privacy and credits',
    saveFailed: "That change couldn't be saved. Try again.",
  },
  learnedWords: {
    title: 'Learned words',
    search: 'Search in Thai or Latin letters',
    clearSearch: 'Clear search',
    showAll: 'Show all words',
    wordCount: (count: number): string => formatCount(count, 'word'),
    pickCount: (count: number): string => formatCount(count, 'pick'),
    today: 'Today',
    yesterday: 'Yesterday',
    swipeHint: 'Swipe left to delete',
    delete: 'Delete',
    deletionFailed: "That couldn't be deleted. Try again.",
    clearAll: 'Clear all',
    clearAllTitle: 'Clear all learned words?',
    clearAllMessage: "The keyboard will forget every word you have picked. This can't be undone.",
    clearAllConfirm: 'Clear words',
    emptyTitle: 'Words you choose will appear here.',
    emptyMessage: 'Pick a word on the keyboard and it ranks higher next time.',
    noMatchTitle: 'No words match',
    noMatchMessage: 'Try fewer letters or the Thai word.',
    readFailedTitle: "Your words couldn't be read",
    readFailedMessage: 'Nothing has been deleted. Try again, or clear all to start afresh.',
    outOfDate: 'Full access is off, so this list may be out of date.',
  },
  about: {
    title: 'About',
    version: (version: string): string => `Version ${version}`,
    privacyLabel: 'Privacy',
    privacy: {
      onDevice: {
        title: 'Your typing stays here',
        detail:
          'The keyboard never connects to the internet. There are no accounts, ads or analytics.',
      },
      learnedWords: {
        title: 'Your words are yours',
        detail:
          'Learned words are left out of backups, and nothing is learned from passwords or one-time codes.',
      },
      fullAccess: {
        title: 'What full access is for',
        detail:
          'Only your free week, haptics, and sharing your word count and learned words with this app.',
      },
    },
    creditSections: {
      words: 'Words and sounds',
      corpora: 'Everyday Thai',
      design: 'Type and icons',
    },
    ownDataLabel: 'Credits',
    ownDataTitle: 'The Pimdai dictionary',
    ownDataDetail:
      'Our model-labelled word lists and sentences, with words and counts derived from the sources below.',
  },
  error: {
    title: 'Something went wrong',
    message: 'Your settings, words and purchase are safe, and the keyboard still works.',
  },
};

export type AppStrings = typeof ENGLISH_STRINGS;
