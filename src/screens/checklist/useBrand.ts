import { getBrand, type Brand } from '../../checklist/vendors';
import { useServices } from '../../services/ServicesContext';

export function useBrand(): Brand {
  return getBrand(useServices().platform.deviceInfo.getManufacturer());
}
