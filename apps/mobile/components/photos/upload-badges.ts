import type { Photo } from "@lotwright/core/entities/photo";
import type { BadgeProps } from "@/components/ui/badge";

export const UPLOAD_BADGES: Record<Photo["uploadState"], BadgeProps | null> = {
  pending: { label: "Waiting", tone: "overlay" },
  uploading: { label: "Uploading", tone: "overlay" },
  failed: { label: "Failed", tone: "danger" },
  uploaded: null,
};
