"""Rounds one affine layer to few bits, so that its outputs move as little as possible (GPTQ)."""

from collections.abc import Iterable

import torch
from torch import Tensor

from graph import QuantisedLinear
from siglip import Affine

# Four bits could hold -8 too, but TensorFlow Lite 2.17 misreads it when XNNPACK is off.
_LIMIT = 7
_REFIT_DAMPING = 0.1
_ROUNDING_DAMPING = 0.02
_COLUMNS_AT_ONCE = 64

# Rows of inputs, the outputs wanted for them, and how much each row's error matters.
Sample = tuple[Tensor, Tensor, Tensor]


def to_8_bits(layer: Affine) -> QuantisedLinear:
    scales = layer.weight.abs().amax(1) / 127
    return _pack((layer.weight / scales[:, None]).round(), scales, layer.bias, bits=8)


def to_4_bits(layer: Affine, samples: Iterable[Sample]) -> QuantisedLinear:
    """Refits `layer` to the samples, which undoes some of the earlier layers' error, and rounds."""
    mean, covariance, mean_error, error_covariance = _moments(layer, samples)
    ridge = torch.eye(len(mean)) * covariance.diag().mean()
    correction = torch.linalg.solve(covariance + _REFIT_DAMPING * ridge, error_covariance)
    levels, scales = _round(layer.weight + correction.T, covariance + _ROUNDING_DAMPING * ridge)
    bias = layer(mean) + mean_error - levels @ mean * scales
    return _pack(levels, scales, bias, bits=4)


def as_affine(layer: QuantisedLinear) -> Affine:
    return Affine(torch.from_numpy(layer.levels * layer.scales[:, None]), torch.tensor(layer.bias))


def _moments(layer: Affine, samples: Iterable[Sample]) -> tuple[Tensor, Tensor, Tensor, Tensor]:
    outputs, inputs = layer.weight.shape
    total = 0.0
    mean, mean_error = torch.zeros(inputs), torch.zeros(outputs)
    square, cross = torch.zeros(inputs, inputs), torch.zeros(inputs, outputs)
    for x, wanted, importance in samples:
        root = importance.reshape(-1, 1)
        error = (wanted - layer(x)).reshape(-1, outputs) * root
        rows = x.reshape(-1, inputs) * root
        total += float(root.square().sum())
        mean += (rows * root).sum(0)
        mean_error += (error * root).sum(0)
        square.addmm_(rows.T, rows)
        cross.addmm_(rows.T, error)
    mean, mean_error = mean / total, mean_error / total
    return (
        mean,
        square / total - mean.outer(mean),
        mean_error,
        cross / total - mean.outer(mean_error),
    )


def _round(weight: Tensor, covariance: Tensor) -> tuple[Tensor, Tensor]:
    """Rounds the busiest inputs' columns first, and passes each error on to the rest."""
    order = covariance.diag().argsort(descending=True)
    inverse = torch.cholesky_inverse(torch.linalg.cholesky(covariance[order][:, order]))
    spread = torch.linalg.cholesky(inverse, upper=True)
    columns = weight[:, order].T.contiguous()
    scales = _best_scales(columns, spread.diag())
    levels = torch.zeros_like(columns)
    for start in range(0, len(columns), _COLUMNS_AT_ONCE):
        end = start + _COLUMNS_AT_ONCE
        errors = torch.zeros_like(columns[start:end])
        for i in range(start, end):
            levels[i] = (columns[i] / scales).round().clamp(-_LIMIT, _LIMIT)
            errors[i - start] = (columns[i] - levels[i] * scales) / spread[i, i]
            columns[i + 1 : end] -= spread[i, i + 1 : end].outer(errors[i - start])
        columns[end:] -= spread[start:end, end:].T @ errors
    return levels[order.argsort()].T, scales


def _best_scales(columns: Tensor, tolerance: Tensor) -> Tensor:
    candidates = torch.linspace(0.3, 1, 15).outer(columns.abs().amax(0) / _LIMIT)
    losses = []
    for scales in candidates:
        rounded = (columns / scales).round().clamp(-_LIMIT, _LIMIT) * scales
        losses.append(((rounded - columns) / tolerance[:, None]).square().sum(0))
    # Passing errors on widens the later columns, so leave a little room.
    return candidates.gather(0, torch.stack(losses).argmin(0, keepdim=True))[0] * 1.05


def _pack(levels: Tensor, scales: Tensor, bias: Tensor, bits: int) -> QuantisedLinear:
    return QuantisedLinear(
        levels.to(torch.int8).contiguous().numpy(), scales.numpy(), bias.numpy(), bits
    )
