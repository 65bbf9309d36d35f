export { DischargedScreen as default } from '@/patients/discharged/DischargedScreen';
