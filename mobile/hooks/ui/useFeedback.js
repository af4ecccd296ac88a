import { confirm, toast } from '../../stores/feedback';

export const useToast = () => toast;

export const useConfirm = () => confirm;
