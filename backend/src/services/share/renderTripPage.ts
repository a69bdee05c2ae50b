import {
  carSvgByType,
  carTypeLabels,
  durations,
  type EpochMs,
  formatAge,
  formatTime,
  getFirstName,
  isPositionStale,
  type LocationPing,
  type Trip,
} from '@farelane/domain';

import { findNearestPlace } from '../places/findNearestPlace';
import { describeTrip, type KeyTime } from './describeTrip';
import { emergencyButton } from './emergencyButton';
import { html, Markup } from './html';
import { renderIcon } from './icons';
import type { SharedTrip } from './loadSharedTrip';
import { renderDocument } from './renderDocument';
import { renderMap } from './renderMap';

const renderKeyTime = ({ label, time, detail, secondaryDetail }: KeyTime): Markup =>
  html`<div class="row key-time">
    <div>
      <p class="detail">${label}</p>
      <p class="time">${time}</p>
    </div>
    <div>
      <p><strong>${detail}</strong></p>
      <p class="detail">${secondaryDetail}</p>
    </div>
  </div>`;

function renderPosition(ping: LocationPing, now: EpochMs): Markup {
  const nearestPlace = findNearestPlace(ping);
  const isStale = isPositionStale(ping.at, now);
  const location = nearestPlace
    ? `${isStale ? 'Last seen near' : 'Near'} ${nearestPlace.label}`
    : `${isStale ? 'Last known' : 'Current'} location`;
  const mapsUrl = `https://www.google.com/maps/search/?api=1&query=${ping.lat.toFixed(5)},${ping.lng.toFixed(5)}`;
  return html`<div class="location">
      ${renderIcon('pin')}
      <div>
        <p><strong>${location}</strong></p>
        <p class="detail age">Updated ${formatAge(ping.at, now)}</p>
      </div>
    </div>
    <a id="maps-link" class="button primary" href="${mapsUrl}" target="_blank" rel="noreferrer">
      ${renderIcon('navigate')}Open in Maps
    </a>`;
}

const renderRoute = ({ pickup, dropoff }: Trip): Markup =>
  html`<ol class="route">
    <li>${pickup.label}</li>
    <li>${dropoff.label}</li>
  </ol>`;

function renderMapCard(sharedTrip: SharedTrip, now: EpochMs): Markup {
  const { trip, latestPing } = sharedTrip;
  const isStale = latestPing !== null && isPositionStale(latestPing.at, now);
  return html`<section class="card ${isStale && 'stale'}" aria-label="Route">
    ${renderMap(sharedTrip)}
    <div class="stack padded">
      ${latestPing ? renderPosition(latestPing, now) : renderRoute(trip)}
    </div>
  </section>`;
}

const renderVehicleCard = ({ vehicle, operator }: Trip): Markup =>
  html`<section class="card padded stack" aria-label="Car and driver">
    <div class="vehicle">
      <div class="stack">
        <p class="plate">${vehicle.plate}</p>
        <p class="detail">${vehicle.carModel} · ${carTypeLabels[vehicle.carType]}</p>
      </div>
      <div class="car" aria-hidden="true">${new Markup(carSvgByType[vehicle.carType])}</div>
    </div>
    <p class="detail divided">
      Driven by <strong>${getFirstName(vehicle.driverName)}</strong> for ${operator.companyName}
    </p>
  </section>`;

const describeExpiry = ({ endedAt }: Trip): string =>
  endedAt === null
    ? 'This link expires 1 hour after the trip ends.'
    : `This link expires at ${formatTime(endedAt + durations.shareLinkAfterEnd)}.`;

export function renderTripPage(sharedTrip: SharedTrip, now: EpochMs): string {
  const { trip } = sharedTrip;
  const { badge, headline, keyTime, notice } = describeTrip(sharedTrip, now);
  return renderDocument({
    // Chat apps store a link's title as its preview, so it holds no name or place.
    title: 'Shared trip',
    badge,
    isRefreshable: true,
    main: html`
      <section class="card padded stack">
        <h1 aria-live="polite">${headline}</h1>
        <div class="stack">
          ${keyTime && renderKeyTime(keyTime)} ${notice && html`<p class="secondary">${notice}</p>`}
        </div>
      </section>
      ${renderMapCard(sharedTrip, now)} ${renderVehicleCard(trip)} ${emergencyButton}
    `,
    footer: html`<p>${describeExpiry(trip)}</p>
      <p>Times are in India Standard Time.</p>
      <p>Place names from GeoNames (CC BY 4.0).</p>`,
  });
}
