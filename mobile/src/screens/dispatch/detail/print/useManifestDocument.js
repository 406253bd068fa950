import { formatDateWithYear, formatManifestName } from '@ridebell/domain';
import { useServices } from '../../../../context/ServicesProvider';
import { useOrganization } from '../../../../context/SessionProvider';
import { useToast } from '../../../../context/ToastProvider';
import { getCurrentInstant } from '../../../../hooks/useClock';
import { buildManifestHtml } from './manifestHtml';

export function useManifestDocument(manifest) {
  const { files } = useServices().adapters;
  const organization = useOrganization();
  const showToast = useToast();
  const buildHtml = () => buildManifestHtml(manifest, organization, getCurrentInstant());

  return {
    printManifest() {
      files
        .printHtml(buildHtml())
        .catch(() => showToast("Couldn't print. Try Share as PDF.", { tone: 'danger' }));
    },

    shareManifest() {
      const title = formatManifestName(manifest, organization);
      const name = `${title}, ${formatDateWithYear(manifest.date)}.pdf`;
      const errorMessage = "The PDF couldn't be shared. Check that this phone has free storage.";
      files
        .shareHtmlAsPdf({ name, html: buildHtml() })
        .catch(() => showToast(errorMessage, { tone: 'danger' }));
    },
  };
}
