import { LegalDocument } from '@/profile/components/LegalDocument';

export function TermsScreen() {
  return <LegalDocument name="terms" icon="file-document-outline" />;
}

export function PrivacyScreen() {
  return <LegalDocument name="privacy" icon="shield-lock-outline" />;
}

export function ContactScreen() {
  return <LegalDocument name="contact" icon="email-outline" />;
}
