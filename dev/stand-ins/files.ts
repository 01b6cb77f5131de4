import type { FileService, PickedFile } from "@/services/types";

function describeFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

export const fileService: FileService = {
  pickCsv() {
    const input = Object.assign(document.createElement("input"), { type: "file", accept: ".csv,.tsv,.txt" });
    return new Promise((resolve) => {
      input.addEventListener("cancel", () => resolve(null));
      input.addEventListener("change", () => {
        const file = input.files?.item(0);
        resolve(file ? describeFile(file) : null);
      });
      input.click();
    });
  },

  async shareCsv(fileName, text) {
    const url = URL.createObjectURL(new Blob([text], { type: "text/csv" }));
    Object.assign(document.createElement("a"), { href: url, download: fileName }).click();
    URL.revokeObjectURL(url);
  },

  /** Prints from a hidden frame, which stays in the page until the next call so that tests can read it. */
  async sharePdf(fileName, html) {
    const id = "printed-document";
    document.getElementById(id)?.remove();
    const frame = Object.assign(document.createElement("iframe"), { id, title: fileName, srcdoc: html });
    frame.sandbox.add("allow-same-origin", "allow-modals");
    frame.style.display = "none";
    await new Promise((resolve) => document.body.appendChild(frame).addEventListener("load", resolve));
    frame.contentWindow?.print();
  },
};
