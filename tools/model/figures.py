"""Scores answers of [photos, 2, labels] against a labelled folder. docs/model.md has the terms."""

from itertools import pairwise

import numpy as np
from numpy.typing import NDArray

from photos import Photos

SHOWN, TICKED, GREEN = 0.25, 0.5, 0.8

_CALIBRATION_BINS = (SHOWN, TICKED, 0.65, GREEN, 0.9, np.inf)


def figures(answers: NDArray[np.float32], photos: Photos) -> dict[str, float]:
    probability = answers[:, 0]
    ticked = (probability >= TICKED) & photos.known
    hits, cases = (ticked & photos.present).sum(0), ticked.sum(0) + photos.present.sum(0)
    subject = probability[photos.subject & photos.known]
    confidence, right = probability[photos.known], photos.present[photos.known]
    gaps = [
        abs((right - confidence)[(confidence >= low) & (confidence < high)].sum())
        for low, high in pairwise(_CALIBRATION_BINS)
    ]
    count_error, error_of_one = count_errors(answers, photos)
    return {
        "f1": 2 * hits.sum() / cases.sum(),
        "macroF1": (2 * hits / np.maximum(cases, 1))[photos.present.any(0)].mean(),
        "subjectTicked": (subject >= TICKED).mean(),
        "subjectShown": (subject >= SHOWN).mean(),
        "greenRight": right[confidence >= GREEN].mean(),
        "amberRight": right[(confidence >= TICKED) & (confidence < GREEN)].mean(),
        "calibrationError": sum(gaps) / (confidence >= SHOWN).sum(),
        "falseAlarms": ticked[~photos.job_site].any(1).mean(),
        "countError / countErrorOfOne": count_error.sum() / error_of_one.sum(),
    }


def count_errors(
    answers: NDArray[np.float32], photos: Photos
) -> tuple[NDArray[np.float32], NDArray[np.float32]]:
    """Each label's total count error where rightly ticked, and that of always saying 1."""
    scored = (answers[:, 0] >= TICKED) & (photos.counts > 0)
    error = np.abs(answers[:, 1].round() - photos.counts)
    return (error * scored).sum(0), ((photos.counts - 1) * scored).sum(0)
