// After the page has loaded, so that storing the app for offline use never delays its first screen.
window.addEventListener('load', () => {
  navigator.serviceWorker
    ?.register('/service-worker.js')
    .catch((error) => console.warn('The app will not open offline.', error));
});
