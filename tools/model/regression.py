"""A linear model for each label, which departs from one shared model only as far as data allows."""

from collections.abc import Callable
from dataclasses import dataclass

import torch
from torch import Tensor

from graph import Graph, Node

_ITERATIONS = 150

Loss = Callable[[Tensor, Tensor], Tensor]


@dataclass(frozen=True)
class Prior:
    """Standard deviations of each label's own terms, for standardised inputs."""

    bias: float
    cues: float
    embedding: float


@dataclass(frozen=True)
class Linear:
    cues: Tensor
    embedding: Tensor
    bias: Tensor

    def __call__(self, cues: Tensor, embedding: Tensor) -> Tensor:
        return (cues * self.cues).sum(2) + (embedding * self.embedding).sum(2) + self.bias

    def write(self, graph: Graph, cues: Node, embedding: Node) -> Node:
        total = graph.add(
            graph.dot(cues, self.cues.numpy()), graph.dot(embedding, self.embedding.numpy())
        )
        return graph.add(graph.reshape(total, 1, 1, len(self.bias)), self.bias.numpy())


def fit_linear(
    cues: Tensor, embedding: Tensor, target: Tensor, weight: Tensor, loss: Loss, prior: Prior
) -> Linear:
    """The most probable model for inputs of [photos, labels, values]."""
    cue_mean, cue_scale = cues.mean((0, 1)), cues.std((0, 1))
    standard = (cues - cue_mean) / cue_scale
    embedding_mean = embedding.mean(0)
    centred = (embedding - embedding_mean).permute(1, 2, 0).contiguous()
    embedding_scale = prior.embedding / centred.square().sum(1).mean().sqrt()

    labels = cues.shape[1]
    shared_cues, shared_bias = torch.zeros(cues.shape[2]), torch.zeros(1)
    own = [torch.zeros(cues.shape[1:]), torch.zeros(embedding.shape[1:]), torch.zeros(labels)]
    own_cues, own_embedding, own_bias = own
    parameters = [x.requires_grad_() for x in (shared_cues, shared_bias, *own)]
    optimiser = torch.optim.LBFGS(
        parameters, max_iter=_ITERATIONS, history_size=20, line_search_fn="strong_wolfe"
    )

    def terms() -> tuple[Tensor, Tensor, Tensor]:
        return (
            shared_cues + own_cues * prior.cues,
            own_embedding * embedding_scale,
            shared_bias + own_bias * prior.bias,
        )

    def objective() -> Tensor:
        optimiser.zero_grad()
        for_cues, for_embedding, bias = terms()
        score = (standard * for_cues).sum(2) + (for_embedding[:, None] @ centred)[:, 0].T + bias
        total = (loss(score, target) * weight).sum() + sum(x.square().sum() for x in own) / 2
        total.backward()
        return total

    optimiser.step(objective)
    for_cues, for_embedding, bias = (term.detach() for term in terms())
    for_cues = for_cues / cue_scale
    offset = for_cues @ cue_mean + (for_embedding * embedding_mean).sum(1)
    return Linear(for_cues, for_embedding, bias - offset)
