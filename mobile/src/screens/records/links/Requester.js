import IconLine from '../../../components/display/IconLine';
import ContactRow from './ContactRow';

/** Who sent a link request. Only a sign-in by code proves that they own the email. */
export default function Requester({ request: { user, isEmailVerified } }) {
  return (
    <>
      <ContactRow user={user} />
      {isEmailVerified ? (
        <IconLine icon="shield-checkmark" iconTone="success" text="Email confirmed" />
      ) : (
        <IconLine icon="warning" iconTone="accent" text="Email not confirmed. Check who this is." />
      )}
    </>
  );
}
