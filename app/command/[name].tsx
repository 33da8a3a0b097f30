import { useCommandLink } from '@/hooks/useCommandLink';

export default function CommandRoute(): null {
  useCommandLink();
  return null;
}
