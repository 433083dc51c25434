"""Checks that TensorFlow Lite 2.17, which iOS links, answers as the current runtime does."""

import logging
import subprocess
import tempfile
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from figures import SHOWN, TICKED
from runtime import run

# Runtimes round activations to 8 bits in slightly different ways, so answers are never identical.
_MOST_MEAN_GAP = 0.03
_MOST_CHANGED_TICKS = 0.05


def check_oldest_runtime(python: Path, model: bytes, images: NDArray[np.uint8]) -> None:
    expected = run(model, images)
    shown, ticked = expected[:, 0] >= SHOWN, expected[:, 0] >= TICKED
    for kernels, answers in _run_oldest(python, model, images).items():
        gaps, count_gaps = (np.abs(answers - expected)[:, row][shown] for row in (0, 1))
        changed = ((answers[:, 0] >= TICKED) != ticked).sum() / ticked.sum()
        summary = (
            f"TensorFlow Lite 2.17, {kernels} kernels: confidences differ by {gaps.mean():.3f} "
            f"(at most {gaps.max():.3f}), counts by {count_gaps.mean():.3f}, "
            f"and {changed:.1%} of ticks change"
        )
        close = gaps.mean() <= _MOST_MEAN_GAP and count_gaps.mean() <= _MOST_MEAN_GAP
        if not (close and changed <= _MOST_CHANGED_TICKS):
            raise SystemExit(summary)
        logging.getLogger("model").info(summary)


def _run_oldest(
    python: Path, model: bytes, images: NDArray[np.uint8]
) -> dict[str, NDArray[np.float32]]:
    with tempfile.TemporaryDirectory() as name:
        folder = Path(name)
        (folder / "model.tflite").write_bytes(model)
        np.save(folder / "images.npy", images)
        subprocess.run([python, Path(__file__).with_name("oldest_runtime.py"), folder], check=True)
        with np.load(folder / "answers.npz") as answers:
            return dict(answers)
