import { useMe } from '../../hooks/data';
import { Wizard } from './Wizard';

export function PhoneOrder() {
  return <Wizard slug={useMe().company.slug} mode="phone" />;
}

export function EnrollmentPreview() {
  return <Wizard slug={useMe().company.slug} mode="preview" />;
}
