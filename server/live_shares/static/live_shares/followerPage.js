// Enhances the follower page: the viewer's time zone, the topo map, copying, and refreshing.
const REFRESH_INTERVAL_MS = 15_000;
const REFRESHED_ELEMENT_IDS = ['status', 'outline', 'map-credit', 'details'];

const timeFormat = new Intl.DateTimeFormat('en-US', {
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
  timeZoneName: 'short',
});

function enhanceContent(page) {
  for (const time of page.querySelectorAll('time'))
    time.textContent = timeFormat.format(new Date(time.dateTime));
  page.getElementById('copy')?.removeAttribute('hidden');
}

async function updateMap() {
  const geoJson = document.getElementById('geojson');
  if (!geoJson) return;
  document.querySelector('figure').hidden = false;
  const { drawHike } = await import('./hikeMap.js');
  await drawHike(JSON.parse(geoJson.textContent));
}

/** Without WebGL or the map's script, the outline stays in view. */
function requestMapUpdate() {
  updateMap().catch((error) => console.warn('The topo map is unavailable', error));
}

async function fetchPage() {
  const response = await fetch(location.href, { signal: AbortSignal.timeout(REFRESH_INTERVAL_MS) });
  if (!response.ok && response.status !== 404) throw new Error(`HTTP ${response.status}`);
  return new DOMParser().parseFromString(await response.text(), 'text/html');
}

async function refreshPage() {
  const page = await fetchPage().catch(() => null);
  document.getElementById('refresh-failure').hidden = page !== null;
  if (!page) return;
  // Sharing has ended. Reloading also drops the locations that this page holds.
  if (!page.getElementById('status')) return location.reload();
  enhanceContent(page);
  for (const id of REFRESHED_ELEMENT_IDS) {
    const [current, updated] = [document.getElementById(id), page.getElementById(id)];
    if (current.innerHTML !== updated.innerHTML) current.replaceChildren(...updated.childNodes);
  }
  requestMapUpdate();
}

document.addEventListener('click', async ({ target }) => {
  if (target.id !== 'copy') return;
  const coordinates = document.getElementById('coordinates');
  getSelection().selectAllChildren(coordinates);
  await navigator.clipboard.writeText(coordinates.textContent);
  target.textContent = 'Copied';
});
document.addEventListener('visibilitychange', refreshPage);
setInterval(refreshPage, REFRESH_INTERVAL_MS);
enhanceContent(document);
requestMapUpdate();
