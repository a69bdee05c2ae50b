import type { CommandName } from '@farelane/domain';

import { closeTrip } from './admin/closeTrip';
import { resolveReport } from './admin/resolveReport';
import { setOperatorStatus } from './admin/setOperatorStatus';
import type { CommandHandler } from './context';
import { registerPush } from './notifications/registerPush';
import { payTrip } from './payments/payTrip';
import { findNearestPlace } from './places/findNearestPlace';
import { acceptQuote } from './quotes/acceptQuote';
import { declineRequest } from './quotes/declineRequest';
import { sendQuote } from './quotes/sendQuote';
import { withdrawQuote } from './quotes/withdrawQuote';
import { getOperatorReviews } from './ratings/getOperatorReviews';
import { rateTrip } from './ratings/rateTrip';
import { reportProblem } from './reports/reportProblem';
import { cancelRequest } from './requests/cancelRequest';
import { createRequest } from './requests/createRequest';
import { deleteRequest } from './requests/deleteRequest';
import { listRequestPreviews } from './requests/listRequestPreviews';
import { raiseOffer } from './requests/raiseOffer';
import { rebookRequest } from './requests/rebookRequest';
import { cancelTripAsOperator, cancelTripAsRider } from './trips/cancellationCommands';
import { replacePickupCode, verifyPickupCode } from './trips/pickupCodeCommands';
import { markArrived, startPickup, takeOverTracking } from './trips/pickupCommands';
import { endTrip, reachDestination, startReturn } from './trips/progressCommands';
import { replaceShareLink } from './trips/replaceShareLink';
import { changeVehicle, confirmVehicle } from './trips/vehicleCommands';
import { createProfile } from './users/createProfile';
import { deleteAccount } from './users/deleteAccount';
import { updateOperatorProfile } from './users/updateOperatorProfile';

export const commandHandlers: { [Name in CommandName]: CommandHandler<Name> } = {
  getServerTime: async ({ getNow }) => ({ serverTime: getNow() }),
  findNearestPlace: async (_context, position) => ({ place: findNearestPlace(position) }),
  createProfile,
  registerPush,
  deleteAccount,

  createRequest,
  rebookRequest,
  raiseOffer,
  cancelRequest,
  deleteRequest,
  getOperatorReviews,
  acceptQuote,
  payTrip,
  cancelTripAsRider,
  confirmVehicle,
  replacePickupCode,
  replaceShareLink,
  rateTrip,
  reportProblem,

  updateOperatorProfile,
  listRequestPreviews,
  sendQuote,
  withdrawQuote,
  declineRequest,
  changeVehicle,
  startPickup,
  takeOverTracking,
  markArrived,
  verifyPickupCode,
  reachDestination,
  startReturn,
  endTrip,
  cancelTripAsOperator,

  setOperatorStatus,
  closeTrip,
  resolveReport,
};
