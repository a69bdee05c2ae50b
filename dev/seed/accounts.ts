import type { Car, CommandInput, Coordinates } from '@farelane/domain';

import { TEST_LOGINS } from '../testLogins';

interface SeedAccount {
  id: string;
  /** Absent for simulated accounts, which nobody signs in to. */
  email?: string;
  profile: CommandInput<'createProfile'>;
}

export interface SeedOperator extends SeedAccount {
  profile: Extract<CommandInput<'createProfile'>, { role: 'operator' }>;
  car: Car;
  driverName: string;
}

const BENGALURU: Coordinates = { lat: 12.9716, lng: 77.5946 };

function defineRider(id: string, name: string, phoneSuffix: number, email?: string): SeedAccount {
  return { id, email, profile: { role: 'rider', name, phone: `+9191000000${phoneSuffix}` } };
}

interface OperatorRow {
  id: string;
  email?: string;
  companyName: string;
  carModel: string;
  driverName: string;
  /** Two digits that make the phone number, licence and plate distinct. */
  serialNumber: number;
  lateRefundPercent?: number;
}

function defineOperator(row: OperatorRow): SeedOperator {
  const { id, email, companyName, carModel, driverName, serialNumber, lateRefundPercent } = row;
  return {
    id,
    email,
    driverName,
    car: { carType: 'sedan', carModel, plate: `KA 01 AB ${serialNumber}34` },
    profile: {
      role: 'operator',
      name: driverName,
      phone: `+9191000000${serialNumber}`,
      operator: {
        companyName,
        licenceNo: `KA-TO-2024-01${serialNumber}`,
        serviceCentre: BENGALURU,
        serviceCentreLabel: 'Bengaluru',
        lateRefundPercent,
      },
    },
  };
}

export const NEW_RIDER = defineRider('new-rider', 'Meera Nair', 10, TEST_LOGINS.newRider.email);
export const RETURNING_RIDER = defineRider('rider', 'Ananya Rao', 11, TEST_LOGINS.rider.email);
export const SIMULATED_RIDER = defineRider('simulated-rider', 'Kabir Shah', 19);

export const APPROVED_OPERATORS = [
  {
    id: 'operator',
    email: TEST_LOGINS.operator.email,
    companyName: 'Banyan Road Travels',
    carModel: 'Toyota Etios',
    driverName: 'Suresh Gowda',
    serialNumber: 21,
  },
  {
    id: 'second-operator',
    email: TEST_LOGINS.secondOperator.email,
    companyName: 'Cauvery Line Cabs',
    carModel: 'Hyundai Aura',
    driverName: 'Imran Pasha',
    serialNumber: 22,
  },
  {
    id: 'third-operator',
    email: TEST_LOGINS.thirdOperator.email,
    companyName: 'Deccan Dawn Tours',
    carModel: 'Tata Tigor',
    driverName: 'Lakshmi Devi',
    serialNumber: 23,
  },
].map(defineOperator);

export const PENDING_OPERATOR = defineOperator({
  id: 'pending-operator',
  email: TEST_LOGINS.pendingOperator.email,
  companyName: 'Silk Route Taxis',
  carModel: 'Maruti Ciaz',
  driverName: 'Joseph D’Souza',
  serialNumber: 24,
});

export const SIMULATED_OPERATORS = [
  {
    id: 'simulated-tamarind',
    companyName: 'Tamarind Trail Cabs',
    carModel: 'Honda Amaze',
    driverName: 'Ravi Kumar',
    serialNumber: 31,
    lateRefundPercent: 80,
  },
  {
    id: 'simulated-monsoon',
    companyName: 'Monsoon Mile Travels',
    carModel: 'Maruti Dzire',
    driverName: 'Manjunath',
    serialNumber: 32,
  },
  {
    id: 'simulated-copper',
    companyName: 'Copper Kite Tours',
    carModel: 'Honda City',
    driverName: 'Farida Begum',
    serialNumber: 33,
    lateRefundPercent: 100,
  },
].map(defineOperator);

export const ADMIN = { id: 'admin', email: TEST_LOGINS.admin.email };
