"""The fitted part of the model: evidence in, a probability and a count for each label out."""

from dataclasses import dataclass
from functools import partial

import numpy as np
import torch
from numpy.typing import NDArray
from torch import Tensor
from torch.nn import functional

from evidence import Evidence
from graph import Graph, Node
from photos import FOLDS, Photos
from regression import Linear, Prior, fit_linear

_LABEL_PRIOR = Prior(bias=1.0, cues=0.3, embedding=3.0)
_JOB_SITE_PRIOR = Prior(bias=0.0, cues=0.0, embedding=2.0)
_COUNT_PRIOR = Prior(bias=0.5, cues=0.1, embedding=0.7)
_HIGHEST_COUNT = 12.0

_log_loss = partial(functional.binary_cross_entropy_with_logits, reduction="none")


@dataclass(frozen=True)
class Scorer:
    """P(label) = P(job site) * P(label | job site). Log loss keeps both calibrated."""

    job_site: Linear
    label: Linear
    log_count: Linear

    def __call__(self, evidence: Evidence[Tensor]) -> Tensor:
        job_site = self.job_site(evidence.scene_cues, evidence.scene).sigmoid()
        label = self.label(evidence.cues, evidence.appearance).sigmoid()
        count = (
            self.log_count(evidence.count_cues, evidence.appearance).exp().clamp(1, _HIGHEST_COUNT)
        )
        return torch.stack([job_site * label, count], 1)

    def write(self, graph: Graph, evidence: Evidence[Node], counted: NDArray[np.bool_]) -> Node:
        job_site = self.job_site.write(graph, evidence.scene_cues, evidence.scene)
        label = self.label.write(graph, evidence.cues, evidence.appearance)
        log_count = self.log_count.write(graph, evidence.count_cues, evidence.appearance)
        count = graph.unary("EXP", graph.mul(log_count, counted.astype(np.float32)))
        return graph.concatenate(
            [
                graph.mul(graph.unary("LOGISTIC", job_site), graph.unary("LOGISTIC", label)),
                graph.minimum(graph.maximum(count, 1.0), _HIGHEST_COUNT),
            ],
            1,
        )


def fit_scorer(views: list[Evidence[Tensor]], photos: Photos, use: NDArray[np.bool_]) -> Scorer:
    """Fits to the photos in `use`. The views of one photo share the weight of one."""
    seen = Evidence(*(torch.cat([x[use] for x in table]) for table in zip(*views, strict=True)))

    def rows(table: NDArray[np.generic]) -> Tensor:
        return torch.tensor(table[use]).float().repeat(len(views), 1)

    job_site, counts = rows(photos.job_site[:, None]), rows(photos.counts)
    share = 1 / len(views)
    return Scorer(
        job_site=fit_linear(
            seen.scene_cues, seen.scene, job_site, torch.tensor(share), _log_loss, _JOB_SITE_PRIOR
        ),
        label=fit_linear(
            seen.cues,
            seen.appearance,
            rows(photos.present),
            rows(photos.known) * share,
            _log_loss,
            _LABEL_PRIOR,
        ),
        log_count=fit_linear(
            seen.count_cues,
            seen.appearance,
            counts.clamp(min=1).log(),
            (counts > 0) * share,
            _count_loss,
            _COUNT_PRIOR,
        ),
    )


def cross_validate(views: list[Evidence[Tensor]], photos: Photos) -> NDArray[np.float32]:
    """Each photo's answer on the first view, from a scorer that saw nothing from its source."""
    answers = np.zeros((len(photos.paths), 2, photos.present.shape[1]), np.float32)
    for fold in range(FOLDS):
        held = photos.folds == fold
        answers[held] = fit_scorer(views, photos, ~held)(views[0]).numpy()[held]
    return answers


def _count_loss(score: Tensor, target: Tensor) -> Tensor:
    """Nearly the absolute error. Guessing under 1 for a single thing is free: it is shown as 1."""
    shown = torch.where(target > 0, score, score.clamp(min=0))
    return 4 * functional.smooth_l1_loss(shown, target, reduction="none", beta=0.2)
