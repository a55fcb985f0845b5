import { getData } from '../client/signIn';
import type { DemoCompany } from './seedCompany';

const PRODUCT_ROWS = [
  ['GPS-200', 'GPS tracker', '240', 'Wired vehicle tracker with a backup battery and tamper alerts.'],
  ['SEN-110', 'Cold-chain sensor', '90', 'Logs temperature and humidity every minute, from -40 to 85 °C.'],
  ['CAM-400', 'Dock camera', '650', 'Weatherproof 4K camera that reads plates and container numbers.'],
  ['GAT-050', 'Gate reader', '1200', 'Long-range RFID reader for yard gates, with two antennas.'],
  ['SUB-FLT', 'Fleet dashboard, one year', '120', 'Live map, trip history and reports. Priced per vehicle.'],
  ['SRV-INS', 'On-site installation', '960', 'One technician for one day, travel included.'],
  ['SRV-SUP', 'Priority support, one year', '4000', 'A named engineer and a four-hour response.'],
  ['GPS-100', 'GPS tracker, 3G', '150', 'Replaced by GPS-200.'],
] as const;
const INACTIVE_CODE = 'GPS-100';

export async function seedProducts({ manager }: DemoCompany): Promise<void> {
  await Promise.all(
    PRODUCT_ROWS.map(([code, name, unitPrice, description]) => {
      const body = { code, name, unitPrice, description, active: code !== INACTIVE_CODE };
      return getData(manager.api.POST('/products', { body }));
    }),
  );
}
