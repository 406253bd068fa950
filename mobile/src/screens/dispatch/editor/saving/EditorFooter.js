import PillButton from '../../../../components/controls/PillButton';
import AppText from '../../../../components/display/AppText';
import ErrorBanner from '../../../../components/feedback/ErrorBanner';
import Row from '../../../../components/layout/Row';
import IssueBanner from './IssueBanner';

export default function EditorFooter({ editor, saving }) {
  const canKeepDraft = !editor.source.schedule;
  const isKeepingDraft = saving.pendingInput?.status === 'draft';
  // The live check's own banner also offers the fix.
  const isLiveError = editor.visibleErrors.some((error) => error.code === saving.error?.code);

  return (
    <>
      {saving.error && !isLiveError ? (
        <ErrorBanner error={saving.error} onRetry={saving.retryRequest} />
      ) : (
        <IssueBanner editor={editor} />
      )}
      {editor.isRefused && editor.visibleErrors.length > 0 && (
        <AppText variant="caption" tone="danger" isCentered>
          {canKeepDraft ? 'Not saved. Fix this, or keep a draft.' : 'Not saved. Fix this first.'}
        </AppText>
      )}
      <Row>
        {canKeepDraft && (
          <PillButton
            label="Keep draft"
            variant="secondary"
            fillsRow
            isBusy={isKeepingDraft}
            disabled={saving.isPending}
            onPress={saving.keepDraft}
          />
        )}
        <PillButton
          label="Save"
          fillsRow
          isBusy={saving.isPending && !isKeepingDraft}
          disabled={saving.isPending}
          onPress={saving.savePlan}
        />
      </Row>
    </>
  );
}
