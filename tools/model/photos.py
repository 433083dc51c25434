"""Reads a labelled folder: images beside a labels.jsonl."""

import io
import json
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageEnhance, ImageOps

FOLDS = 5

_RESAMPLINGS = (Image.Resampling.BOX, Image.Resampling.BICUBIC, Image.Resampling.LANCZOS)


@dataclass(frozen=True)
class Photos:
    """One row for each photo and, in the tables, one column for each label."""

    paths: list[Path]
    present: NDArray[np.bool_]
    known: NDArray[np.bool_]
    subject: NDArray[np.bool_]
    counts: NDArray[np.float32]  # 0 where the label is absent or its count is not certain
    job_site: NDArray[np.bool_]
    folds: NDArray[np.int64]

    def whole(self, size: int) -> NDArray[np.uint8]:
        """Each photo as the app gives it to the model: upright, squashed and not cropped."""
        return np.stack([_squash(_open(path), size) for path in self.paths])

    def altered(self, size: int) -> NDArray[np.uint8]:
        """Each photo mirrored, dimmed, and reduced and compressed as another phone might."""
        random = np.random.default_rng(0)
        images = []
        for path in self.paths:
            resampling = _RESAMPLINGS[random.integers(len(_RESAMPLINGS))]
            image = ImageOps.mirror(_open(path)).resize((size, size), resampling)
            file = io.BytesIO()
            dimmed = ImageEnhance.Brightness(image).enhance(random.uniform(0.6, 1))
            dimmed.save(file, "JPEG", quality=92)
            images.append(np.asarray(Image.open(file)))
        return np.stack(images)

    def cropped(self, size: int) -> NDArray[np.uint8]:
        """A random, mirrored part of each photo, for uses that need no labels."""
        random = np.random.default_rng(0)
        crops = []
        for path in self.paths:
            image = ImageOps.mirror(_open(path))
            extent = random.uniform(0.55, 0.95, 2) * image.size
            left, top = random.uniform(0, image.size - extent)
            crops.append(_squash(image.crop((left, top, left + extent[0], top + extent[1])), size))
        return np.stack(crops)


def read_photos(folder: Path, labels: Sequence[str]) -> Photos:
    lines = (folder / "labels.jsonl").read_text(encoding="utf-8").splitlines()
    rows = [json.loads(line) for line in lines if line.strip()]
    return Photos(
        paths=[folder / row["file"] for row in rows],
        present=np.array([[label in row["present"] for label in labels] for row in rows]),
        known=np.array([[label not in row["unsure"] for label in labels] for row in rows]),
        subject=np.array([[label == row["subject"] for label in labels] for row in rows]),
        counts=np.array(
            [[row["present"].get(label) or 0 for label in labels] for row in rows], np.float32
        ),
        job_site=np.array([row["subject"] != "none" for row in rows]),
        folds=_folds([row["source"] for row in rows]),
    )


def _folds(sources: list[str]) -> NDArray[np.int64]:
    """Keeps each source in one fold, since one gallery often shows the same job several times."""
    sizes = [0] * FOLDS
    fold_of = {}
    for source, size in Counter(sorted(sources)).most_common():
        fold_of[source] = sizes.index(min(sizes))
        sizes[fold_of[source]] += size
    return np.array([fold_of[source] for source in sources])


def _open(path: Path) -> Image.Image:
    with Image.open(path) as image:
        return ImageOps.exif_transpose(image).convert("RGB")


def _squash(image: Image.Image, size: int) -> NDArray[np.uint8]:
    return np.asarray(image.resize((size, size), Image.Resampling.BILINEAR))
