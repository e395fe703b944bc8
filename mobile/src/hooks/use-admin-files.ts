import { useMutation } from "@tanstack/react-query";

import type { ImportKind, ImportResult } from "@/lib/admin/types";
import { unwrapResponse } from "@/lib/api/client";
import { ApiError } from "@/lib/api/errors";
import { MIME_TYPES } from "@/lib/exports/download-export";
import type { PickedDocument } from "@/platform/document-picker";

import { useAdminMutation } from "./use-admin-mutations";
import { useApi } from "./use-api";
import { useServices } from "./use-services";
import { useUploadFile } from "./use-upload-file";

export type Paper = "a4" | "letter";
export interface LabelTarget {
  kind: "zone" | "plant";
  id: string;
}

const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
// Android's document providers report a CSV file under any of these types.
const IMPORT_MIME_TYPES = [
  MIME_TYPES.xlsx,
  MIME_TYPES.csv,
  "text/comma-separated-values",
  "text/tab-separated-values",
  "text/plain",
  "application/csv",
  "application/vnd.ms-excel",
];

export function useOutputLabels({ kind, id }: LabelTarget) {
  const api = useApi();
  const { printing, sharing } = useServices();
  return useMutation({
    mutationFn: async ({ paper, output }: { paper: Paper; output: "print" | "share" }) => {
      const path =
        kind === "zone" ? "/admin/zones/{id}/label.pdf" : "/admin/plants/{id}/labels.pdf";
      const content = await unwrapResponse(
        api.GET(path, { params: { path: { id }, query: { paper } }, parseAs: "arrayBuffer" }),
      );
      const bytes = new Uint8Array(content);
      await (output === "print"
        ? printing.printPdf(bytes)
        : sharing.shareFile({ fileName: "cordon-labels.pdf", mimeType: MIME_TYPES.pdf, bytes }));
    },
  });
}

export function useShareTemplate(kind: ImportKind) {
  const api = useApi();
  const { sharing } = useServices();
  return useMutation({
    mutationFn: async (extension: "csv" | "xlsx") => {
      const content = await unwrapResponse(
        api.GET("/admin/imports/{kind}/template.{extension}", {
          params: { path: { kind, extension } },
          parseAs: "arrayBuffer",
        }),
      );
      await sharing.shareFile({
        fileName: `cordon-${kind}.${extension}`,
        mimeType: MIME_TYPES[extension],
        bytes: new Uint8Array(content),
      });
    },
  });
}

/** `preview` asks for a file, and has null data when the user cancels. `apply` stores that file. */
export function useImport(kind: ImportKind) {
  const uploadFile = useUploadFile();
  const { documentPicker } = useServices();

  async function uploadDocument(path: string, document: PickedDocument): Promise<ImportResult> {
    const { uri, mimeType, name, sizeBytes } = document;
    if (sizeBytes !== null && sizeBytes > MAX_IMPORT_BYTES) {
      const message = `sizeBytes must not exceed ${MAX_IMPORT_BYTES}, got ${sizeBytes}`;
      throw new ApiError(413, { code: "file_too_large", message });
    }
    // The picker's copy of the file has a generated name.
    return (await uploadFile({ path, uri, mimeType, fields: { fileName: name } })) as ImportResult;
  }

  const preview = useMutation({
    mutationFn: async () => {
      const document = await documentPicker.pickDocument(IMPORT_MIME_TYPES);
      return (
        document && {
          document,
          result: await uploadDocument(`/admin/imports/${kind}/preview`, document),
        }
      );
    },
  });
  const apply = useAdminMutation((document: PickedDocument) =>
    uploadDocument(`/admin/imports/${kind}`, document),
  );
  return { preview, apply };
}
