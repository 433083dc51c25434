"""Turns patch vectors into evidence for each label, by comparing them with text embeddings.

Nothing here sees a label of a photo. Each label pools the patches that look most like its text,
so a small socket in a wide shot weighs as much as a close-up.
"""

from dataclasses import dataclass
from typing import Generic, NamedTuple, TypeVar

import numpy as np
import torch
from numpy.typing import NDArray
from torch import Tensor
from torch.nn import functional

from encoder import gelu, norm, write_norm
from graph import Graph, Node, QuantisedLinear
from quantise import as_affine, to_4_bits, to_8_bits
from siglip import GRID, HEAD_WIDTH, HEADS, PATCHES, WIDTH, Pooler, Siglip
from vocabulary import DISTRACTORS, LABELS, Label

# Inverse temperatures for cosines. All are under 88, where exp() overflows a float32.
_FOCUS = 50.0
_BREADTH = 30.0
_SHARE = 60.0
_RIVALRY = 80.0

_BATCH = 16

Table = TypeVar("Table", Node, Tensor)


class Evidence(NamedTuple, Generic[Table]):
    """Tables of [photos, labels, values]. Those about the whole scene have one row."""

    cues: Table
    count_cues: Table
    appearance: Table
    scene_cues: Table
    scene: Table


@dataclass(frozen=True)
class Matcher:
    attention: NDArray[np.float32]
    value: QuantisedLinear
    out: QuantisedLinear
    expand: QuantisedLinear
    contract: QuantisedLinear
    texts: NDArray[np.float32]  # the labels, then the distractors
    plurals: NDArray[np.float32]  # for each label, the direction from "one" to "several"

    def write(self, graph: Graph, patches: Node) -> Evidence[Node]:
        count = len(self.plurals)
        whole, local = self._write_values(graph, patches)

        # Two maps over the patches: how each label stands out from the others, and its share
        # of each patch when all the texts compete for it.
        by_patch = graph.project(_unit(graph, local), self.texts)
        plain = graph.transpose(graph.cut(by_patch, 2, 0, count), 0, 2, 1)
        heat = graph.sub(plain, graph.reduce("MEAN", plain, 1))
        shares = graph.softmax(graph.mul(by_patch, _SHARE))
        share = graph.transpose(graph.cut(shares, 2, 0, count), 0, 2, 1)
        peak = graph.add(graph.reduce("REDUCE_MAX", share, 2), 1e-3)
        focus = graph.softmax(graph.mul(heat, _FOCUS))
        pooled = graph.matmul(focus, local)

        embedded = self._write_embedding(graph, graph.concatenate([whole, pooled], 1))
        scene, pools = graph.cut(embedded, 1, 0, 1), graph.cut(embedded, 1, 1, count + 1)
        scene_likeness, scene_rivals = self._write_likeness(graph, scene)
        pool_likeness, pool_rivals = self._write_likeness(graph, pools)
        cues = [
            graph.transpose(scene_likeness, 0, 2, 1),
            graph.mul(scene_rivals, np.ones((1, count, 1), np.float32)),
            graph.dot(pool_likeness, np.eye(count, dtype=np.float32)),
            pool_rivals,
            graph.dot(focus, heat),
            graph.reduce("REDUCE_MAX", heat, 2),
            _soft_maximum(graph, heat, _BREADTH),
            graph.unary("LOG", peak),
            _log(graph, graph.reduce("SUM", share, 2), floor=0.01),
        ]
        count_cues = [
            graph.dot(scene, self.plurals),
            graph.dot(pools, self.plurals),
            *_write_layout(graph, share, peak),
        ]
        return Evidence(
            cues=graph.concatenate(cues, 2),
            count_cues=graph.concatenate(count_cues, 2),
            appearance=_unit(graph, pooled),
            # How far the best label leads the best distractor.
            scene_cues=graph.dot(scene_rivals, np.array([0, 1, -1], np.float32)),
            scene=scene,
        )

    def _write_likeness(self, graph: Graph, embedded: Node) -> tuple[Node, Node]:
        """Each row's cosine with each label; and its mean label, best label and best distractor."""
        count = len(self.plurals)
        cosines = graph.project(embedded, self.texts)
        labels = graph.cut(cosines, 2, 0, count)
        rivals = [
            graph.reduce("MEAN", labels, 2),
            _soft_maximum(graph, labels, _RIVALRY),
            _soft_maximum(graph, graph.cut(cosines, 2, count, len(self.texts)), _RIVALRY),
        ]
        return labels, graph.concatenate(rivals, 2)

    def _write_values(self, graph: Graph, patches: Node) -> tuple[Node, Node]:
        """What SigLIP's pooling makes of all the patches, and would make of each one alone."""
        values = graph.quantised_linear(patches, self.value)
        logits = graph.transpose(graph.project(patches, self.attention), 0, 2, 1)
        weights = graph.reshape(graph.softmax(logits), HEADS, 1, PATCHES)
        by_head = graph.transpose(graph.reshape(values, PATCHES, HEADS, HEAD_WIDTH), 1, 0, 2)
        attended = graph.reshape(graph.matmul(weights, by_head), 1, 1, WIDTH)
        both = graph.quantised_linear(graph.concatenate([attended, values], 1), self.out)
        return graph.cut(both, 1, 0, 1), graph.cut(both, 1, 1, PATCHES + 1)

    def _write_embedding(self, graph: Graph, x: Node) -> Node:
        normal = write_norm(graph, graph.sub(x, graph.reduce("MEAN", x, 2)))
        hidden = graph.gelu(graph.quantised_linear(normal, self.expand))
        return _unit(graph, graph.add(x, graph.quantised_linear(hidden, self.contract)))


def build_matcher(siglip: Siglip, patches: Tensor) -> Matcher:
    """`patches` is the encoder's output on sample images, for rounding the pooler's weights."""
    pooler = siglip.pooler
    labels = torch.stack([siglip.embed_text(label.phrases) for label in LABELS])
    inputs = [_pooled_inputs(pooler, labels, batch) for batch in patches.split(_BATCH)]
    expand = to_4_bits(
        pooler.expand, ((x, pooler.expand(x), torch.ones(x.shape[:-1])) for x in inputs)
    )
    read = as_affine(expand)
    contract = to_4_bits(
        pooler.contract,
        (
            (gelu(read(x)), pooler.contract(gelu(pooler.expand(x))), torch.ones(x.shape[:-1]))
            for x in inputs
        ),
    )
    return Matcher(
        attention=pooler.attention.weight.numpy(),
        value=to_8_bits(pooler.value),
        out=to_8_bits(pooler.out),
        expand=expand,
        contract=contract,
        texts=torch.stack([*labels, *(siglip.embed_text([text]) for text in DISTRACTORS)]).numpy(),
        plurals=torch.stack([_plural(siglip, label) for label in LABELS]).numpy(),
    )


def _plural(siglip: Siglip, label: Label) -> Tensor:
    if not label.countable:
        return torch.zeros(WIDTH)
    one = label.name.replace("_", " ")
    many = one + ("es" if one.endswith(("ch", "sh", "s", "x")) else "s")
    several = siglip.embed_text([f"{n} {many}" for n in ("two", "a pair of", "three", "several")])
    return several - siglip.embed_text([f"one {one}", f"a single {one}"])


def _pooled_inputs(pooler: Pooler, labels: Tensor, patches: Tensor) -> Tensor:
    """The rows that `Matcher.write` gives the pooler's two large layers."""
    values = pooler.value(patches)
    weights = pooler.attention(patches).softmax(1).repeat_interleave(HEAD_WIDTH, 2)
    whole, local = pooler.out((weights * values).sum(1, keepdim=True)), pooler.out(values)
    heat = (labels - labels.mean(0)) @ functional.normalize(local, dim=2).mT
    rows = torch.cat([whole, (heat * _FOCUS).softmax(2) @ local], 1)
    return norm(rows - rows.mean(2, keepdim=True))


def _write_layout(graph: Graph, share: Node, peak: Node) -> list[Node]:
    """The log area, sideways spread and log number of separate runs of each label's patches."""
    relative = graph.divide(share, peak)
    mask = graph.mul(relative, relative)
    area = graph.add(graph.reduce("SUM", mask, 2), 1e-6)

    across = np.tile(np.arange(GRID) / GRID, (1, GRID)).astype(np.float32)
    weights = graph.divide(mask, area)
    offset = graph.sub(across, graph.project(weights, across))
    variance = graph.dot(weights, graph.mul(offset, offset))

    labels = mask.shape[1]
    columns = graph.reduce("REDUCE_MAX", graph.reshape(mask, 1, labels, GRID, GRID), 2)
    steps = np.diff(np.eye(GRID, dtype=np.float32), axis=0, prepend=0, append=0).astype(np.float32)
    edges = graph.unary("ABS", graph.project(graph.reshape(columns, 1, labels, GRID), steps))
    return [
        _log(graph, area, floor=0.1),
        graph.unary("SQRT", graph.add(variance, 1e-3)),
        _log(graph, graph.reduce("SUM", edges, 2), floor=0.2),
    ]


def _log(graph: Graph, x: Node, floor: float) -> Node:
    return graph.unary("LOG", graph.add(x, floor))


def _unit(graph: Graph, x: Node) -> Node:
    return graph.mul(x, graph.unary("RSQRT", graph.dot(x, x)))


def _soft_maximum(graph: Graph, x: Node, sharpness: float) -> Node:
    total = graph.reduce("SUM", graph.unary("EXP", graph.mul(x, sharpness)), -1)
    return graph.mul(graph.unary("LOG", total), 1 / sharpness)
