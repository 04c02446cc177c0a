export const card = {
  title: 'Print card',
  qr: 'QR code on your card',
  sizeHint:
    '85.6 × 54 mm, like a bank card. Print the PDF at actual size, and show it in place of your phone.',
  pdf: 'Save as PDF',
  png: 'Save as PNG',
  share: 'Share',
  inPhotos: 'Saved to your photos',
  downloaded: 'Card downloaded',
  denied: 'The app may not add to your photos. Allow it in Settings, or share the card instead.',
  failed: 'The card could not be saved. Try again.',
  replace: 'Replace my card',
  replaceTitle: 'Replace your card?',
  replaceHint:
    'You get a new QR and short code. Every card that you printed or saved stops working. Your points and tier stay.',
  replaceConfirm: 'Replace card',
  replaced: 'Your new card is ready. The old one no longer works.',
};
